import { statusProblem } from '../../../../core/rules/stays.js';
import { readTyped, toTyped } from '../../../../core/rules/typed.js';
import DropdownField from '../../components/common/DropdownField';
import FormPage from '../../components/common/FormPage';
import SideBySide from '../../components/common/SideBySide';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import ArchiveActions from '../../components/residences/ArchiveActions';
import { useRecords } from '../../context/RecordsContext';
import { useRecordForm } from '../../context/useRecordForm';
import { LABELS, optionsOf } from '../../utils/labels';

const BLANK = {
  label: '',
  type: 'studio',
  capacity: 2,
  nightly_rate: '',
  monthly_rate: '',
  status: 'available',
};

const UnitFormScreen = ({ route: { params } }) => {
  const view = useRecords();
  const recordForm = useRecordForm(view, 'units', params.id, (row) => toTyped(BLANK, row));
  const { form, id, before, commit, changeOf } = recordForm;
  const status = view.shown.get('units', id)?.status;
  const locked = statusProblem(status, 'available');

  const base = { residence_id: before?.residence_id ?? params.residenceId };
  const valuesOf = (typed) => ({ ...base, ...readTyped('units', typed, view, base) });
  const handleStore = form.submit((typed) => commit([changeOf(valuesOf(typed))]));

  return (
    <FormPage form={form}>
      <TextField
        name="label"
        label="Label"
        placeholder="A1"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SideBySide>
        <TextField name="nightly_rate" kind="amount" label="Nightly rate" suffix={view.currency} />
        <TextField name="monthly_rate" kind="amount" label="Monthly rate" suffix={view.currency} />
      </SideBySide>
      <SideBySide>
        <DropdownField name="type" label="Type" options={optionsOf(LABELS.unitType)} />
        <TextField name="capacity" kind="count" label="Capacity" />
      </SideBySide>
      <DropdownField
        name="status"
        label="Status"
        hint={locked}
        options={optionsOf(LABELS.unitStatus).filter(
          (option) => !statusProblem(status, option.value),
        )}
        disabled={Boolean(locked)}
      />
      <SubmitButton form={form} title="Save" onPress={handleStore} />
      {before && (
        <ArchiveActions table="units" view={view} valuesOf={valuesOf} recordForm={recordForm} />
      )}
    </FormPage>
  );
};

export default UnitFormScreen;
