import { useDesk, useSyncStatus } from '../../context/RecordsContext';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';

/** Stands in for a list until the first pull is whole, so that "not here yet" never reads as "none". */
const FirstSync = () => {
  const { sync } = useDesk();
  const { offline, received } = useSyncStatus((status) => status);
  const progress =
    received > 0 ? `${received} records so far.` : 'This happens once after signing in.';
  return (
    <Page>
      <EmptyState
        icon="cloud-download-outline"
        title={offline ? 'Waiting for the network' : 'Getting your desk ready'}
        message={
          offline
            ? 'The first sync needs a connection. After it, the desk works offline.'
            : progress
        }
        action={offline && { title: 'Try now', onPress: sync.syncNow }}
      />
    </Page>
  );
};

export default FirstSync;
