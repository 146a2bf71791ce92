import { useWatch } from 'react-hook-form';
import { readAmount, showAmount, wholeAmount } from '../../../../core/rules/money.js';
import { showWorking, totalAtAgreedPrice } from '../../../../core/rules/pricing.js';
import { LABELS, optionsOf } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ChoiceField from '../common/ChoiceField';
import SideBySide from '../common/SideBySide';
import TextField from '../common/TextField';

/** The totals on offer, each `[amount, why]`, that the form does not hold already. */
const offersFor = ({ stay, before, suggested, current, currency }) => {
  const differs = (name) => before && stay.check_in_date && stay[name] !== before[name];
  const redated = differs('check_in_date') || differs('check_out_date');
  const repriced = !before || differs('unit_id') || differs('rate_kind');
  const { check_in_date, check_out_date } = stay;
  const offers = [
    redated && [
      totalAtAgreedPrice(before, { check_in_date, check_out_date }),
      'at the agreed price',
    ],
    repriced && suggested && [suggested, 'at the unit’s rate'],
  ].filter(Boolean);
  const wholes = offers.map(([amount]) => [wholeAmount(amount, currency), 'as a whole amount']);
  return [...offers, ...wholes].filter(
    ([amount], index, all) =>
      amount && amount !== current && all.findIndex(([other]) => other === amount) === index,
  );
};

/** `suggested` is the total at the unit's rate, which a new stay shows until the user types one. */
const PriceFields = ({ form, stay, before, unit, suggested, currency }) => {
  const current = readAmount(useWatch({ name: 'total' }) ?? suggested, currency).amount;
  const noRate =
    unit &&
    stay.check_in_date &&
    `${unit.label} has no ${stay.rate_kind} rate, so enter the total.`;
  const working = suggested
    ? `Suggested total: ${showWorking(stay, unit)} = ${showAmount(suggested)}`
    : noRate;
  return (
    <>
      <ChoiceField
        name="rate_kind"
        label="Rate kind"
        options={optionsOf(LABELS.rateKind)}
        follows={stay.rate_kind}
      />
      <SideBySide>
        <TextField
          name="total"
          kind="amount"
          label="Agreed total"
          suffix={currency}
          follows={suggested}
        />
        <TextField
          name="deposit"
          kind="amount"
          label="Deposit"
          suffix={currency}
          placeholder="0.00"
        />
      </SideBySide>
      {!before && working ? <AppText variant="meta">{working}</AppText> : null}
      {offersFor({ stay, before, suggested, current, currency }).map(([amount, why]) => (
        <ActionButton
          key={amount}
          small
          variant="outline"
          title={`Use ${showAmount(amount)}, ${why}`}
          onPress={() => form.set('total', amount)}
        />
      ))}
    </>
  );
};

export default PriceFields;
