import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import ListPage from '../../components/common/ListPage';
import Notice from '../../components/common/Notice';
import SectionTitle from '../../components/common/SectionTitle';
import ChangeCard from '../../components/sync/ChangeCard';
import HeldNotice from '../../components/sync/HeldNotice';
import { attentionCount, useDesk, useRecords, useSyncStatus } from '../../context/RecordsContext';
import { ask } from '../../utils/dialogs';
import { showMoment } from '../../utils/display';
import { toastError } from '../../utils/toasts';

const section = (title, items, kind) =>
  items.length === 0
    ? []
    : [
        { id: title, kind: 'title', title },
        ...items.map((item) => ({ id: item.mutation_id, kind, item })),
      ];

const forGood = (title, message, discard) => async () => {
  if (await ask({ title, message, yes: 'Discard', no: 'Keep', danger: true }))
    await discard().catch(toastError);
};

const SyncStatusScreen = () => {
  const view = useRecords();
  const { records, sync } = useDesk();
  const { syncedAt, syncing } = useSyncStatus((status) => status);

  const RENDERERS = {
    title: ({ title }) => <SectionTitle title={title} />,
    held: ({ item }) => <HeldNotice item={item} view={view} />,
    dropped: ({ item }) => {
      const dismiss = forGood(
        'Discard this copy?',
        `${item.title} is not in the books. This is the only record of it.`,
        () => records.discard(item),
      );
      return (
        <ChangeCard
          item={item}
          status="not saved"
          footer={<ActionButton small variant="outline" title="Discard copy" onPress={dismiss} />}
        />
      );
    },
    waiting: ({ item }) => {
      const setAside = view.failing.includes(item) && (
        <ActionButton
          small
          variant="outline"
          title="Set aside, and send the rest"
          onPress={() => records.setAside(item).catch(toastError)}
        />
      );
      return <ChangeCard item={item} status="pending" footer={setAside} />;
    },
  };

  return (
    <ListPage
      header={
        <>
          <Card
            footer={
              <ActionButton title="Sync now" icon="sync" busy={syncing} onPress={sync.syncNow} />
            }
          >
            <Fact
              label="Last sync"
              value={syncedAt ? showMoment(syncedAt, view.timezone) : 'Not yet'}
            />
            <Fact label="Waiting to be sent" value={view.waiting.length} />
            <Fact label="Needs attention" value={attentionCount(view)} />
          </Card>
          {view.unreadable > 0 && (
            <Notice
              tone="alert"
              title="Some saved changes cannot be read"
              message="Part of this phone’s storage is damaged. Check your latest work against the lists, and enter again what is missing."
              actions={[
                {
                  title: 'Discard the damaged part',
                  onPress: forGood(
                    'Discard the damaged part?',
                    'Whatever it held cannot be recovered afterwards.',
                    records.discardUnreadable,
                  ),
                },
              ]}
            />
          )}
        </>
      }
      rows={[
        ...section('Needs attention', view.held, 'held'),
        ...section('Not saved', view.dropped, 'dropped'),
        ...section('Waiting', view.waiting, 'waiting'),
      ]}
      renderRow={(row) => RENDERERS[row.kind](row)}
      empty={
        view.unreadable === 0 && {
          icon: 'cloud-check-outline',
          title: 'Everything is sent',
          message: 'Changes made offline wait here until the network is back.',
        }
      }
    />
  );
};

export default SyncStatusScreen;
