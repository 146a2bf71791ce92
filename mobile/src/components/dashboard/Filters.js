import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { LIMITS } from '../../../../core/rules/limits.js';
import { residencesByName } from '../../../../core/rules/lists.js';
import { isPeriod } from '../../../../core/rules/schemas.js';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';
import DateField from '../common/DateField';
import DropdownField from '../common/DropdownField';
import SideBySide from '../common/SideBySide';

const ALL = 'all';

/** A residence and a period to filter by. `period` is null while its dates make no sense. */
export const useFilters = (view, startingPeriod) => {
  const fields = useForm({ defaultValues: { residence: ALL, ...startingPeriod } });
  const [residence, from, to] = useWatch({
    control: fields.control,
    name: ['residence', 'from', 'to'],
  });
  const period = useMemo(
    () => (isPeriod({ from, to }, view.lastDay) ? { from, to } : null),
    [from, to, view.lastDay],
  );
  return { fields, period, residenceId: view.counted.get('residences', residence)?.id };
};

export const ResidenceFilter = ({ view }) => (
  <DropdownField
    name="residence"
    label="Residence"
    placeholder="All residences"
    options={[
      { value: ALL, label: 'All residences' },
      ...residencesByName(view.counted).map(({ id, name, archived }) => ({
        value: id,
        label: name,
        detail: archived && 'Archived',
      })),
    ]}
  />
);

export const PeriodFields = ({ valid }) => (
  <>
    <SideBySide>
      <DateField name="from" label="From" />
      <DateField name="to" label="To" />
    </SideBySide>
    {!valid && (
      <AppText variant="caption" role="alert" color={colors.danger}>
        {`Choose a first day, then a last one, from the year 2000 to ${LIMITS.yearsAhead} years ahead.`}
      </AppText>
    )}
  </>
);
