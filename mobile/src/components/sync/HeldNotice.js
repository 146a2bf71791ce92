import { useNavigation } from '@react-navigation/native';
import { useDesk } from '../../context/RecordsContext';
import { ask } from '../../utils/dialogs';
import { toastError } from '../../utils/toasts';
import AppText from '../common/AppText';
import Notice from '../common/Notice';

const FORMS = {
  residences: 'ResidenceForm',
  units: 'UnitForm',
  tenants: 'TenantForm',
  stays: 'StayForm',
  members: 'MemberForm',
};

const listOf = (items) => items.map((item) => `• ${item.title}`).join('\n');

const discardQuestion = (item, dependents) => ({
  title: 'Discard this change?',
  message: [
    listOf([item]),
    dependents.length > 0 && `These cannot stand without it, and go too:\n${listOf(dependents)}`,
    [item, ...dependents].some((each) => each.table === 'payments') &&
      'A read-only copy of each payment stays in Sync status.',
  ]
    .filter(Boolean)
    .join('\n\n'),
  yes: 'Discard',
  no: 'Keep',
  danger: true,
});

/** A change that the server would not take, with the reason and the ways out. */
const HeldNotice = ({ item, view }) => {
  const navigation = useNavigation();
  const { records } = useDesk();
  const dependents = records.dependents(item);
  const { table, record_id, op, payload } = item;
  const fixable =
    FORMS[table] && op === 'upsert' && !payload.state && view.shown.get(table, record_id);

  const handleDiscard = async () => {
    if (await ask(discardQuestion(item, dependents))) await records.discard(item).catch(toastError);
  };

  return (
    <Notice
      tone="alert"
      title={item.title}
      message={item.last_error}
      actions={[
        fixable && {
          title: 'Fix',
          variant: 'primary',
          onPress: () => navigation.push(FORMS[table], { id: record_id }),
        },
        { title: 'Retry', onPress: () => records.retry(item).catch(toastError) },
        { title: 'Discard', onPress: handleDiscard },
      ]}
    >
      <AppText variant="caption">{item.details}</AppText>
      <AppText variant="caption">Saved on this phone only, and left out of the figures.</AppText>
      {dependents.length > 0 && (
        <AppText variant="caption">{`Waiting for it:\n${listOf(dependents)}`}</AppText>
      )}
    </Notice>
  );
};

/** The held changes that concern one record, or that it is waiting for. */
export const HeldNotices = ({ view, id }) => {
  const { records } = useDesk();
  const concerns = (item) => item.record_id === id || item.payload.stay_id === id;
  return view.held
    .filter(
      (item) => concerns(item) || records.dependents(item).some((each) => each.record_id === id),
    )
    .map((item) => <HeldNotice key={item.mutation_id} item={item} view={view} />);
};

export default HeldNotice;
