import { useMemo } from 'react';
import { soonestFirst } from '../../../../core/rules/lists.js';
import { overviewOf } from '../../../../core/rules/overview.js';
import { countOf } from '../../../../core/rules/text.js';
import AppText from '../../components/common/AppText';
import ListPage from '../../components/common/ListPage';
import StayCard from '../../components/stays/StayCard';
import { useRecords } from '../../context/RecordsContext';
import { joinParts, showPeriod } from '../../utils/display';

export const FIGURE_LISTS = {
  arrivals: { title: 'Today’s arrivals', empty: 'Nobody is due to arrive.' },
  departures: { title: 'Today’s departures', empty: 'Nobody is due to leave.' },
  nights: { title: 'Stays in the period', empty: 'No stay has a night in it.', ofPeriod: true },
  revenue: {
    title: 'Stays with revenue',
    empty: 'Nothing was earned in this period.',
    ofPeriod: true,
  },
  outstanding: { title: 'Outstanding balances', empty: 'No stay owes anything.' },
};

/** The stays behind one of the dashboard's cards. */
const FigureStaysScreen = ({ route: { params } }) => {
  const view = useRecords();
  const stays = useMemo(() => {
    const { counted, today, timezone } = view;
    return soonestFirst(overviewOf(counted, { ...params, today, timezone }).behind[params.figure]);
  }, [view, params]);
  const { empty, ofPeriod } = FIGURE_LISTS[params.figure];
  const residence = view.shown.get('residences', params.residenceId)?.name ?? 'All residences';

  return (
    <ListPage
      header={
        <AppText variant="meta">
          {joinParts(countOf(stays.length, 'stay'), residence, ofPeriod && showPeriod(params))}
        </AppText>
      }
      rows={stays}
      renderRow={(stay) => <StayCard stay={stay} view={view} />}
      empty={{ icon: 'check-circle-outline', title: 'No stays', message: empty }}
    />
  );
};

export default FigureStaysScreen;
