import { LABELS, optionsOf } from '../../utils/labels';
import CheckRow from '../common/CheckRow';
import DropdownField from '../common/DropdownField';
import SheetInput from '../common/SheetInput';
import TextField from '../common/TextField';

const OFFERS = {
  check_in: {
    label: 'Take payment now',
    hint: 'Record what is due, and any deposit, with this check-in.',
  },
  check_out: {
    label: 'Settle up now',
    hint: 'Record the last payment and the deposit with this check-out.',
  },
};

const TITLES = { ...LABELS.paymentKind, payment: 'Payment taken now', refund: 'Refund given now' };

/** The money that changes hands with the keys. It is off until the user asks for it. */
const SettleUp = ({ form, kind, settling, lines, currency }) => (
  <>
    <CheckRow
      {...OFFERS[kind]}
      checked={settling}
      onChange={(checked) => form.set('settle', checked)}
    />
    {lines.map((line) => (
      <TextField
        key={line.kind}
        name={line.kind}
        kind="amount"
        label={TITLES[line.kind]}
        suffix={currency}
        follows={line.suggested}
        Input={SheetInput}
      />
    ))}
    {settling && <DropdownField name="method" label="Method" options={optionsOf(LABELS.method)} />}
  </>
);

export default SettleUp;
