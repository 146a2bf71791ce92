import { showDay } from '../../../../core/rules/days.js';
import { showAmount } from '../../../../core/rules/money.js';
import { authorOf, joinParts } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from '../common/CardHeading';
import GlyphButton from '../common/GlyphButton';
import Pill from '../common/Pill';
import Row, { Fill } from '../common/Row';

export const paymentTitle = ({ kind, amount }) =>
  `${LABELS.paymentKind[kind]} of ${showAmount(amount)}`;

const PaymentCard = ({ payment, view, onDelete }) => (
  <Card>
    <Row>
      <Fill>
        <CardHeading title={paymentTitle(payment)}>
          <Pill status={view.marks.get(payment.id)} />
        </CardHeading>
        <AppText variant="caption">
          {joinParts(
            showDay(payment.paid_on),
            payment.kind !== 'deposit_used' && LABELS.method[payment.method],
            `by ${authorOf(view.shown, payment)}`,
          )}
        </AppText>
        {payment.note ? <AppText>{payment.note}</AppText> : null}
      </Fill>
      {onDelete && (
        <GlyphButton
          icon="trash-can-outline"
          label={`Delete ${paymentTitle(payment)}`}
          color={colors.muted}
          onPress={onDelete}
        />
      )}
    </Row>
  </Card>
);

export default PaymentCard;
