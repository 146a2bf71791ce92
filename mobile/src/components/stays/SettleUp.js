import { LABELS, optionsOf } from '../../utils/labels';
import CheckRow from '../common/CheckRow';
import DropdownField from '../common/DropdownField';
import TextField from '../common/TextField';

const TITLES = {
  deposit_used: 'Deposit used',
  payment: 'Payment taken now',
  refund: 'Refund given now',
  deposit_out: 'Deposit returned',
};

/** The money that changes hands at check-out. It is off until the user asks for it. */
const SettleUp = ({ form, settling, lines, currency, Input }) => (
  <>
    <CheckRow
      label="Settle up now"
      hint="Record the last payment and the deposit with this check-out."
      checked={settling}
      onChange={(checked) => form.set('settle', checked)}
    />
    {lines.map(({ kind, suggested }) => (
      <TextField
        key={kind}
        name={kind}
        kind="amount"
        label={TITLES[kind]}
        suffix={currency}
        follows={suggested}
        Input={Input}
      />
    ))}
    {settling && <DropdownField name="method" label="Method" options={optionsOf(LABELS.method)} />}
  </>
);

export default SettleUp;
