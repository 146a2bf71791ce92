import { StyleSheet, View } from 'react-native';
import { showAmount, ZERO } from '../../../../core/rules/money.js';
import { bottomLine, showMoney } from '../../utils/display';
import { colors, space } from '../../utils/theme';
import Card from '../common/Card';
import Fact from '../common/Fact';

/** A stay's account, in the order in which it is read to the guest. */
const StatementCard = ({ stay, statement, currency }) => {
  const { label, amount } = bottomLine(statement);
  const hasDeposit = stay.deposit !== ZERO || statement.depositHeld !== ZERO;
  return (
    <Card role="group" aria-label="Statement">
      <Fact
        label={stay.state === 'cancelled' ? 'Cancellation fee' : 'Total'}
        value={showAmount(statement.charge)}
      />
      {statement.damage !== ZERO && <Fact label="Damage" value={showAmount(statement.damage)} />}
      <Fact label="Paid" value={showAmount(statement.paid)} />
      <View style={styles.rule} />
      <Fact strong label={label} value={showMoney(amount, currency)} />
      {hasDeposit && (
        <>
          <View style={styles.rule} />
          <Fact label="Deposit agreed" value={showAmount(stay.deposit)} />
          <Fact label="Deposit held" value={showAmount(statement.depositHeld)} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rule: { height: 1, marginVertical: space.tight, backgroundColor: colors.border },
});

export default StatementCard;
