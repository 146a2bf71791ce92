import { useWatch } from 'react-hook-form';
import { can } from '../../../../core/rules/access.js';
import ChoiceField from '../../components/common/ChoiceField';
import FormPage from '../../components/common/FormPage';
import Notice from '../../components/common/Notice';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import NetworkNeeded from '../../components/sync/NetworkNeeded';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';

const SCOPES = [
  { value: 'account', label: 'My account' },
  { value: 'organization', label: 'The organization' },
];

const DeletionScreen = () => {
  const { account, session, desk } = useSession();
  const { user, member, organization } = session;
  const form = useEntryForm({ scope: 'account', email: '', name: '' });
  const whole = useWatch({ control: form.fields.control, name: 'scope' }) === 'organization';

  const handleDelete = form.submit(
    whole ? account.requestOrganizationDeletion : account.requestAccountDeletion,
  );

  return (
    <FormPage form={form} guarded={false}>
      {desk && <NetworkNeeded action="Requesting deletion" />}
      {member && can(member, 'administer') && (
        <ChoiceField name="scope" label="What to delete" options={SCOPES} />
      )}
      <Notice
        tone="waiting"
        title="This cannot be undone"
        message={
          whole
            ? 'Every member is signed out, and their phones are wiped when they next connect. All residences, tenants, stays and payments are purged within 30 days.'
            : 'Your account and email address are erased at once. What you recorded stays in the books, without your address.'
        }
      />
      {whole ? (
        <TextField
          key="name"
          name="name"
          label="Organization name"
          hint={`Type “${organization.name}” to confirm.`}
          autoCorrect={false}
        />
      ) : (
        <TextField
          key="email"
          name="email"
          kind="email"
          label="Your email"
          hint={`Type ${user.email} to confirm.`}
        />
      )}
      <SubmitButton
        form={form}
        variant="danger"
        title={whole ? 'Delete the organization' : 'Delete my account'}
        onPress={handleDelete}
      />
    </FormPage>
  );
};

export default DeletionScreen;
