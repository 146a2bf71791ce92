import { useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { can } from '../../../../core/rules/access.js';
import { monthOf } from '../../../../core/rules/days.js';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ChipRow from '../../components/common/ChipRow';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/common/Page';
import { PeriodFields, ResidenceFilter, useFilters } from '../../components/dashboard/Filters';
import OverviewFigures from '../../components/dashboard/OverviewFigures';
import { noResidences } from '../../components/residences/noResidences';
import FirstSync from '../../components/sync/FirstSync';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useRecords } from '../../context/RecordsContext';
import { joinParts, showPeriod } from '../../utils/display';
import { colors, space } from '../../utils/theme';

const PERIODS = [
  { value: 'month', label: 'This month' },
  { value: 'custom', label: 'Custom range' },
];

const OverviewScreen = ({ navigation }) => {
  const view = useRecords();
  const { shown, today, currency } = view;
  const refreshControl = usePullToRefresh();
  const month = useMemo(() => monthOf(today), [today]);
  const [span, setSpan] = useState('month');
  const filters = useFilters(view, month);
  const period = span === 'month' ? month : filters.period;

  if (!view.loaded) return <FirstSync />;
  if (shown.all('residences').length === 0) {
    return (
      <Page refreshControl={refreshControl}>
        <EmptyState {...noResidences(can(view.member, 'editProperty'), navigation)} />
      </Page>
    );
  }

  return (
    <Page refreshControl={refreshControl}>
      <View style={styles.band}>
        <AppText variant="title" color={colors.onAccent} numberOfLines={2}>
          {view.organization.name}
        </AppText>
        <AppText color={colors.onAccent}>
          {joinParts(period && showPeriod(period), currency)}
        </AppText>
      </View>
      <FormProvider {...filters.fields}>
        <Card style={styles.filters}>
          <ChipRow label="Period" options={PERIODS} value={span} onChange={setSpan} />
          {span === 'custom' && <PeriodFields valid={Boolean(period)} />}
          <ResidenceFilter view={view} />
        </Card>
      </FormProvider>
      {period && <OverviewFigures view={view} period={period} residenceId={filters.residenceId} />}
    </Page>
  );
};

const OVERLAP = 28;

const styles = StyleSheet.create({
  band: {
    margin: -space.page,
    marginBottom: 0,
    padding: space.page,
    paddingBottom: space.inCard + OVERLAP,
    backgroundColor: colors.accent,
  },
  filters: { marginTop: -OVERLAP - space.cards },
});

export default OverviewScreen;
