import { readTyped, toTyped } from '../../../../core/rules/typed.js';
import FormPage from '../../components/common/FormPage';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import ArchiveActions from '../../components/residences/ArchiveActions';
import { useRecords } from '../../context/RecordsContext';
import { useRecordForm } from '../../context/useRecordForm';

const BLANK = { name: '', address: '', city: '', notes: '' };

const ResidenceFormScreen = ({ navigation, route: { params = {} } }) => {
  const view = useRecords();
  const recordForm = useRecordForm(view, 'residences', params.id, (row) => toTyped(BLANK, row));
  const { form, id, before, commit, changeOf } = recordForm;
  const leave = before ? navigation.goBack : () => navigation.replace('Residence', { id });
  const valuesOf = (typed) => readTyped('residences', typed, view);
  const handleStore = form.submit((typed) => commit([changeOf(valuesOf(typed))], leave));

  return (
    <FormPage form={form}>
      <TextField name="name" kind="name" label="Name" />
      <TextField name="address" label="Address" />
      <TextField name="city" kind="name" label="City" />
      <TextField name="notes" kind="notes" label="Notes" />
      <SubmitButton form={form} title="Save" onPress={handleStore} />
      {before && (
        <ArchiveActions
          table="residences"
          view={view}
          valuesOf={valuesOf}
          recordForm={recordForm}
        />
      )}
    </FormPage>
  );
};

export default ResidenceFormScreen;
