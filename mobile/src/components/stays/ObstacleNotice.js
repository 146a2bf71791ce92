import { useNavigation } from '@react-navigation/native';
import { guestName } from '../../utils/display';
import Notice from '../common/Notice';

/** Why a check-in or check-out cannot happen yet, with the way past it if there is one. */
const ObstacleNotice = ({ obstacle: { message, guest, inMaintenance }, stay, view, inSheet }) => {
  const navigation = useNavigation();
  return (
    <Notice
      tone="waiting"
      title={message}
      actions={[
        guest && {
          title: `Check out ${guestName(view.shown, guest)}`,
          onPress: () => navigation.push('Move', { id: guest.id, kind: 'check_out' }),
        },
        inMaintenance && {
          title: 'Open the unit',
          onPress: () => navigation[inSheet ? 'replace' : 'push']('Unit', { id: stay.unit_id }),
        },
      ]}
    />
  );
};

export default ObstacleNotice;
