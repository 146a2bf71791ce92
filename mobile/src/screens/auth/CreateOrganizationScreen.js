import { useState } from 'react';
import { View } from 'react-native';
import { CURRENCIES } from '../../../../core/rules/money.js';
import { hasWords, wordsOf } from '../../../../core/rules/search.js';
import { fold } from '../../../../core/rules/text.js';
import { deviceZone, zoneNames } from '../../../../core/rules/zones.js';
import AuthHeading from '../../components/auth/AuthHeading';
import { useSignOut } from '../../components/auth/useSignOut';
import ActionButton from '../../components/common/ActionButton';
import DropdownField from '../../components/common/DropdownField';
import FormPage from '../../components/common/FormPage';
import Notice from '../../components/common/Notice';
import SectionTitle from '../../components/common/SectionTitle';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import StrandedNotices from '../../components/sync/StrandedNotices';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';
import { LABELS } from '../../utils/labels';

const currencyOption = ({ code, currency }) => ({ value: code, label: `${code} · ${currency}` });
const zoneOption = (name) => ({ value: name, label: name.replace(/_/g, ' ') });

const matching = (options, query) =>
  options.filter((option) => hasWords(wordsOf(query), fold(`${option.label} ${option.value}`)));
const findCurrencies = (query) => matching([...CURRENCIES.values()].map(currencyOption), query);
const findZones = (query) => matching(zoneNames().map(zoneOption), query);

const CreateOrganizationScreen = ({ navigation }) => {
  const { account, session, newId, setLanding } = useSession();
  const { signOut } = useSignOut();
  const [id] = useState(newId);
  const form = useEntryForm({ name: '', currency: 'EUR', timezone: deviceZone() ?? 'UTC' });
  const [currency, timezone] = form.fields.watch(['currency', 'timezone']);
  const { invitations, user } = session;

  const handleCreate = form.submit((values) => {
    setLanding('residences');
    return account.createOrganization({ id, ...values });
  });

  return (
    <FormPage form={form} guarded={false} centred>
      <AuthHeading title="Set up your desk" message={`Signed in as ${user.email}.`} />
      <StrandedNotices />
      {invitations.map(({ member_id, organization_name, role }) => (
        <Notice
          key={member_id}
          title={`You are invited as ${LABELS.role[role].toLowerCase()}`}
          actions={[
            {
              title: `Join ${organization_name}`,
              variant: 'primary',
              onPress: form.submit(() => account.join(member_id)),
            },
          ]}
        />
      ))}
      <SectionTitle title="Create Organization" />
      <TextField name="name" kind="name" label="Organization name" onSubmitEditing={handleCreate} />
      <DropdownField
        name="currency"
        label="Currency"
        searchLabel="Search currencies"
        options={findCurrencies}
        text={currencyOption(CURRENCIES.get(currency)).label}
      />
      <DropdownField
        name="timezone"
        label="Time zone"
        hint="Days and figures follow this zone on every phone. Neither can be changed later."
        searchLabel="Search time zones"
        options={findZones}
        text={zoneOption(timezone).label}
      />
      <SubmitButton form={form} title="Create organization" onPress={handleCreate} />
      <View>
        <ActionButton
          variant="link"
          title="Invited by someone? Check again"
          onPress={form.submit(account.reload)}
        />
        <ActionButton
          variant="link"
          title="Request data deletion"
          onPress={() => navigation.navigate('Deletion')}
        />
        <ActionButton variant="link" title="Sign out" onPress={signOut} />
      </View>
    </FormPage>
  );
};

export default CreateOrganizationScreen;
