import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usualAmount } from '../../../../core/rules/balances.js';
import { moveObstacle } from '../../../../core/rules/frontDesk.js';
import { cancelProblem, nextMove } from '../../../../core/rules/stays.js';
import { LABELS } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import Row from '../common/Row';
import ObstacleNotice from './ObstacleNotice';

const NOT_ACCEPTED = { message: 'Check-in opens once the stay is fixed.' };

/** The actions that a stay's state allows. One that is blocked says why. */
const StayActions = ({ stay, statement, view }) => {
  const navigation = useNavigation();
  const { id } = stay;
  const kind = nextMove(stay);
  const obstacle =
    kind &&
    (view.counted.get('stays', id)
      ? moveObstacle(view.counted, kind, stay, view.today)
      : NOT_ACCEPTED);

  const record = (title, paymentKind) => ({
    title,
    onPress: () => navigation.push('PaymentForm', { stayId: id, kind: paymentKind }),
  });
  const others = [
    record('Add payment', 'payment'),
    usualAmount(statement, 'refund') && record('Refund', 'refund'),
    kind && usualAmount(statement, 'deposit_in') && record('Take deposit', 'deposit_in'),
    !kind && usualAmount(statement, 'deposit_out') && record('Return deposit', 'deposit_out'),
    !cancelProblem(stay) && {
      title: 'Cancel stay',
      onPress: () => navigation.push('CancelStay', { id }),
    },
    stay.state === 'cancelled' && {
      title: 'Change fee',
      onPress: () => navigation.push('CancelStay', { id }),
    },
  ].filter(Boolean);

  return (
    <>
      {obstacle && <ObstacleNotice obstacle={obstacle} stay={stay} view={view} />}
      {kind && (
        <ActionButton
          title={LABELS.move[kind]}
          disabled={Boolean(obstacle)}
          onPress={() => navigation.push('Move', { id, kind })}
        />
      )}
      <Row wrap>
        {others.map((action) => (
          <ActionButton
            key={action.title}
            small
            variant="outline"
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
});

export default StayActions;
