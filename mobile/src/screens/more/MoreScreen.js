import { can } from '../../../../core/rules/access.js';
import { countOf } from '../../../../core/rules/text.js';
import { useSignOut } from '../../components/auth/useSignOut';
import ActionButton from '../../components/common/ActionButton';
import MenuRow from '../../components/common/MenuRow';
import Page from '../../components/common/Page';
import Pill from '../../components/common/Pill';
import StrandedNotices from '../../components/sync/StrandedNotices';
import { attentionCount, useRecords } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';

const MoreScreen = ({ navigation }) => {
  const view = useRecords();
  const { session } = useSession();
  const { signOut, busy } = useSignOut();
  const attention = attentionCount(view);
  const opens = (screen) => () => navigation.navigate(screen);
  const sent = attention > 0 ? 'Something needs your attention' : 'Everything is sent';

  return (
    <Page>
      <StrandedNotices />
      <MenuRow
        icon="account-circle-outline"
        title="Profile"
        detail={session.user.email}
        onPress={opens('Account')}
      />
      {can(view.member, 'administer') && (
        <MenuRow
          icon="account-multiple-outline"
          title="Members"
          detail="Invite people and set what they see"
          onPress={opens('Members')}
        />
      )}
      <MenuRow
        icon="history"
        title="Log"
        detail="All check-ins and check-outs"
        onPress={opens('Log')}
      />
      <MenuRow
        icon="cloud-sync-outline"
        title="Sync status"
        detail={
          view.waiting.length > 0 ? `${countOf(view.waiting.length, 'change')} waiting` : sent
        }
        onPress={opens('SyncStatus')}
      >
        {attention > 0 && <Pill status="flagged" label={attention} />}
      </MenuRow>
      <MenuRow icon="delete-outline" title="Request data deletion" onPress={opens('Deletion')} />
      <ActionButton
        variant="outline"
        icon="logout"
        title="Sign out"
        busy={busy}
        onPress={signOut}
      />
    </Page>
  );
};

export default MoreScreen;
