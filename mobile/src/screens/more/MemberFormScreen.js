import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { residencesByName } from '../../../../core/rules/lists.js';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import CheckRow from '../../components/common/CheckRow';
import ChoiceField from '../../components/common/ChoiceField';
import FormPage from '../../components/common/FormPage';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import { HeldNotices } from '../../components/sync/HeldNotice';
import NetworkNeeded from '../../components/sync/NetworkNeeded';
import { useRecords } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useRecordForm } from '../../context/useRecordForm';
import { ask } from '../../utils/dialogs';
import { LABELS, optionsOf } from '../../utils/labels';
import { toastSaved } from '../../utils/toasts';

const ROLE_HINTS = {
  admin: 'Does everything, and manages members.',
  owner: 'Sees and edits every residence.',
  manager: 'Runs the desk of the residences ticked below.',
};

const MemberFormScreen = ({ navigation, route: { params = {} } }) => {
  const view = useRecords();
  const { account } = useSession();
  const { form, id, before, commit, changeOf } = useRecordForm(
    view,
    'members',
    params.id,
    (row) => ({
      email: row?.email ?? '',
      role: row?.role ?? 'manager',
      residence_ids: row?.residence_ids ?? [],
    }),
  );
  const [role, assigned] = useWatch({
    control: form.fields.control,
    name: ['role', 'residence_ids'],
  });

  const handleInvite = form.submit(async (values) => {
    await account.invite(values);
    form.finish();
    navigation.goBack();
    toastSaved('Invited');
  });
  const handleStore = form.submit(() => commit([changeOf({ role, residence_ids: assigned })]));
  const handleRemove = form.submit(async () => {
    const message =
      'They are signed out, and changes that their phone has not sent yet can no longer arrive. What they recorded stays.';
    if (await ask({ title: `Remove ${before.email}?`, message, yes: 'Remove', danger: true })) {
      await commit([changeOf({ status: 'removed' })]);
    }
  });

  return (
    <FormPage form={form}>
      {before ? (
        <AppText variant="section">{before.email}</AppText>
      ) : (
        <NetworkNeeded action="Inviting someone" />
      )}
      <HeldNotices view={view} id={id} />
      {!before && <TextField name="email" kind="email" label="Email" />}
      <ChoiceField
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={optionsOf(LABELS.role)}
      />
      {role === 'manager' && (
        <View>
          {residencesByName(view.counted).map((residence) => (
            <CheckRow
              key={residence.id}
              label={residence.name}
              hint={residence.archived && 'Archived'}
              checked={assigned.includes(residence.id)}
              onChange={(on) =>
                form.set(
                  'residence_ids',
                  on
                    ? [...assigned, residence.id]
                    : assigned.filter((each) => each !== residence.id),
                )
              }
            />
          ))}
        </View>
      )}
      <SubmitButton
        form={form}
        title={before ? 'Save' : 'Send invitation'}
        onPress={before ? handleStore : handleInvite}
      />
      {before?.status === 'invited' && (
        <ActionButton variant="outline" title="Send the invitation again" onPress={handleInvite} />
      )}
      {before && <ActionButton variant="dangerLink" title="Remove member" onPress={handleRemove} />}
    </FormPage>
  );
};

export default MemberFormScreen;
