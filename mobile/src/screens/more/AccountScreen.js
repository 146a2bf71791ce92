import { useSignOut } from '../../components/auth/useSignOut';
import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/common/Card';
import CardHeading from '../../components/common/CardHeading';
import Fact from '../../components/common/Fact';
import MenuRow from '../../components/common/MenuRow';
import Page from '../../components/common/Page';
import NetworkNeeded from '../../components/sync/NetworkNeeded';
import { useRecords } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { LABELS } from '../../utils/labels';

const AccountScreen = ({ navigation }) => {
  const { member, organization } = useRecords();
  const { session } = useSession();
  const { signOut, busy } = useSignOut();
  return (
    <Page>
      <Card>
        <CardHeading title={session.user.email} />
        <Fact label="Role" value={LABELS.role[member.role]} />
        <Fact label="Organization" value={organization.name} />
        <Fact label="Currency" value={organization.currency} />
        <Fact label="Time zone" value={organization.timezone} />
      </Card>
      <NetworkNeeded action="Changing your password or signing out everywhere" />
      <MenuRow
        icon="lock-outline"
        title={session.has_password ? 'Change password' : 'Set a password'}
        detail={!session.has_password && 'To sign in without waiting for an email'}
        onPress={() => navigation.navigate('Password')}
      />
      <ActionButton
        variant="outline"
        title="Sign out everywhere"
        busy={busy}
        onPress={() => signOut({ everywhere: true })}
      />
    </Page>
  );
};

export default AccountScreen;
