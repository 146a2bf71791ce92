import { useSyncStatus } from '../../context/RecordsContext';
import Notice from '../common/Notice';

const NetworkNeeded = ({ action }) =>
  useSyncStatus((status) => status.offline) && (
    <Notice tone="waiting" title={`${action} needs the network.`} />
  );

export default NetworkNeeded;
