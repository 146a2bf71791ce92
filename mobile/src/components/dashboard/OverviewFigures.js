import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { residencesByName } from '../../../../core/rules/lists.js';
import { showAmount } from '../../../../core/rules/money.js';
import { occupancyByResidence, overviewOf } from '../../../../core/rules/overview.js';
import { dueMove } from '../../../../core/rules/stays.js';
import { countOf } from '../../../../core/rules/text.js';
import { showFigure, showPercent } from '../../utils/display';
import FigureCard, { FigureGrid } from '../common/FigureCard';
import OccupancyChart from './OccupancyChart';
import RevenueChart from './RevenueChart';

const OverviewFigures = ({ view, period, residenceId }) => {
  const { counted: records, today, timezone, currency } = view;
  const navigation = useNavigation();
  const overview = overviewOf(records, { ...period, residenceId, today, timezone });
  const { behind } = overview;
  const occupancies = occupancyByResidence(records, period, behind.nights);
  const bars = residencesByName(records)
    .filter(({ id, archived }) => (residenceId ? id === residenceId : !archived))
    .map(({ id, name }) => ({ id, name, percent: occupancies.get(id) }));

  const opens = (figure) => () =>
    navigation.navigate('FigureStays', { figure, residenceId, ...period });
  const dueCard = (figure) => {
    const overdue = behind[figure].filter((stay) => dueMove(stay, today).overdue).length;
    return {
      value: String(behind[figure].length),
      note: overdue > 0 && `${overdue} overdue`,
      onPress: opens(figure),
    };
  };

  return (
    <>
      <FigureGrid>
        <FigureCard label="Today’s arrivals" icon="login" {...dueCard('arrivals')} />
        <FigureCard label="Today’s departures" icon="logout" {...dueCard('departures')} />
        <FigureCard
          label="Occupancy"
          icon="bed-outline"
          value={showPercent(overview.occupancy)}
          onPress={opens('nights')}
        />
        <FigureCard
          label="Average daily rate"
          icon="tag-outline"
          value={showFigure(overview.averageDailyRate)}
          onPress={opens('nights')}
        />
        <FigureCard
          label="Revenue"
          icon="chart-line"
          value={showAmount(overview.revenue)}
          note={`Cash received ${showAmount(overview.cashReceived)}`}
          onPress={opens('revenue')}
        />
        <FigureCard
          label="Outstanding balance"
          icon="cash-clock"
          value={showAmount(overview.outstanding)}
          note={`${countOf(behind.outstanding.length, 'stay')}, any date`}
          onPress={opens('outstanding')}
        />
      </FigureGrid>
      <RevenueChart series={overview.series} currency={currency} />
      <OccupancyChart bars={bars} />
    </>
  );
};

export default memo(OverviewFigures);
