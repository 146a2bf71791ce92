import { readTyped, toTyped } from '../../../../core/rules/typed.js';
import FormPage from '../../components/common/FormPage';
import SideBySide from '../../components/common/SideBySide';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import DuplicateNotice from '../../components/stays/DuplicateNotice';
import { useRecords } from '../../context/RecordsContext';
import { useRecordForm } from '../../context/useRecordForm';

const BLANK = {
  full_name: '',
  phone: '',
  email: '',
  nationality: '',
  id_doc_type: '',
  id_doc_number: '',
  notes: '',
};

const TenantFormScreen = ({ navigation, route: { params = {} } }) => {
  const view = useRecords();
  const { form, id, before, commit, changeOf } = useRecordForm(view, 'tenants', params.id, (row) =>
    toTyped(BLANK, row),
  );
  const leave = before ? navigation.goBack : () => navigation.replace('Tenant', { id });
  const handleStore = form.submit((typed) =>
    commit([changeOf(readTyped('tenants', typed, view))], leave),
  );

  return (
    <FormPage form={form}>
      <TextField name="full_name" kind="name" label="Name" />
      <TextField name="phone" kind="phone" label="Phone" />
      {!before && (
        <DuplicateNotice
          view={view}
          id={id}
          actionFor={(twin) => ({
            title: `Open ${twin.full_name}`,
            onPress: () => navigation.push('Tenant', { id: twin.id }),
          })}
        />
      )}
      <TextField name="email" kind="email" label="Email" />
      <TextField name="nationality" kind="name" label="Nationality" />
      <SideBySide>
        <TextField name="id_doc_type" label="ID document type" placeholder="Passport" />
        <TextField
          name="id_doc_number"
          label="ID number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </SideBySide>
      <TextField name="notes" kind="notes" label="Notes" />
      <SubmitButton form={form} title="Save" onPress={handleStore} />
    </FormPage>
  );
};

export default TenantFormScreen;
