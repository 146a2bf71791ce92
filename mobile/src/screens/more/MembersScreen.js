import { can } from '../../../../core/rules/access.js';
import { sortedBy } from '../../../../core/rules/text.js';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import CardHeading from '../../components/common/CardHeading';
import ListPage from '../../components/common/ListPage';
import Pill from '../../components/common/Pill';
import { useRecords } from '../../context/RecordsContext';
import { joinParts } from '../../utils/display';
import { LABELS } from '../../utils/labels';

const MembersScreen = ({ navigation }) => {
  const { shown, marks, member: me } = useRecords();
  const mayManage = can(me, 'administer');
  const members = shown
    .all('members')
    .filter(({ id, status }) => mayManage && (status !== 'removed' || marks.has(id)));

  const scopeOf = (member) =>
    can(member, 'seeEverything')
      ? 'all residences'
      : member.residence_ids.flatMap((id) => shown.get('residences', id)?.name ?? []).join(', ') ||
        'no residences';

  const renderMember = (member) => (
    <Card onPress={() => navigation.navigate('MemberForm', { id: member.id })}>
      <CardHeading title={member.email}>
        <Pill status={marks.get(member.id)} />
        {member.status !== 'active' && <Pill status={member.status} />}
      </CardHeading>
      <AppText variant="meta">{joinParts(LABELS.role[member.role], scopeOf(member))}</AppText>
    </Card>
  );

  return (
    <ListPage
      header={
        mayManage && (
          <ActionButton
            icon="email-plus-outline"
            title="Invite by email"
            onPress={() => navigation.navigate('MemberForm')}
          />
        )
      }
      rows={sortedBy(members, (member) => member.email ?? '')}
      renderRow={renderMember}
      empty={{
        icon: 'account-multiple-outline',
        title: 'No members to show',
        message: 'Administrators see them here once the first sync is done.',
      }}
    />
  );
};

export default MembersScreen;
