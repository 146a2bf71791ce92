import { useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { plusDays } from '../../../../core/rules/days.js';
import { logEntries } from '../../../../core/rules/lists.js';
import ListPage from '../../components/common/ListPage';
import { PeriodFields, ResidenceFilter, useFilters } from '../../components/dashboard/Filters';
import LogEntryCard from '../../components/stays/LogEntryCard';
import { useRecords } from '../../context/RecordsContext';
import { guestName, joinParts, placeOf } from '../../utils/display';

const DAYS_SHOWN_AT_FIRST = 30;

const LogScreen = ({ navigation }) => {
  const view = useRecords();
  const { shown, today, timezone } = view;
  const { fields, residenceId, period } = useFilters(view, {
    from: plusDays(today, -DAYS_SHOWN_AT_FIRST),
    to: today,
  });
  const entries = useMemo(
    () => (period ? logEntries(shown, { residenceId, timezone, ...period }) : []),
    [shown, residenceId, timezone, period],
  );

  const renderEntry = (entry) => {
    const stay = shown.get('stays', entry.stay_id);
    const about = stay && joinParts(guestName(shown, stay), placeOf(shown, stay));
    return (
      <LogEntryCard
        entry={entry}
        view={view}
        about={about}
        onPress={() => navigation.push('Stay', { id: entry.stay_id })}
      />
    );
  };

  return (
    <FormProvider {...fields}>
      <ListPage
        header={
          <>
            <ResidenceFilter view={view} />
            <PeriodFields valid={Boolean(period)} />
          </>
        }
        rows={entries}
        renderRow={renderEntry}
        empty={{
          icon: 'history',
          title: 'Nothing in the log',
          message: 'No check-in or check-out matches. Try other dates or all residences.',
        }}
      />
    </FormProvider>
  );
};

export default LogScreen;
