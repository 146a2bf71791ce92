import { useState } from 'react';
import {
  looksRepeated,
  paymentKindsFor,
  paymentProblem,
  statementIn,
  usualAmount,
} from '../../../../core/rules/balances.js';
import { showAmount, ZERO } from '../../../../core/rules/money.js';
import { invalidFields } from '../../../../core/rules/refusal.js';
import { readTyped } from '../../../../core/rules/typed.js';
import ChoiceField from '../../components/common/ChoiceField';
import DateField from '../../components/common/DateField';
import DropdownField from '../../components/common/DropdownField';
import FormPage from '../../components/common/FormPage';
import MissingPage from '../../components/common/MissingPage';
import Notice from '../../components/common/Notice';
import SideBySide from '../../components/common/SideBySide';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import { paymentTitle } from '../../components/stays/PaymentCard';
import { homeOf, useRecords } from '../../context/RecordsContext';
import { useRecordForm } from '../../context/useRecordForm';
import { ask } from '../../utils/dialogs';
import { bottomLine, guestName, joinParts, showMoney } from '../../utils/display';
import { LABELS, optionsOf } from '../../utils/labels';

const PaymentFormScreen = ({ route: { params } }) => {
  const view = useRecords();
  const { form, id, commit, changeOf } = useRecordForm(view, 'payments', undefined, () => ({
    kind: params.kind,
    amount: null,
    paid_on: view.today,
    method: 'cash',
    note: '',
  }));
  const kind = form.fields.watch('kind');
  const stay = view.shown.get('stays', params.stayId);
  const statement = stay && statementIn(homeOf(view, 'stays', stay.id), stay);
  // The amount must not change under someone who is counting it out.
  const [atFirst] = useState(statement);
  if (!stay) return <MissingPage noun="stay" />;

  const usual = usualAmount(atFirst, kind);
  const balance = bottomLine(statement);

  const handleRecord = form.submit(async (typed) => {
    const base = { stay_id: stay.id };
    const payment = {
      ...base,
      ...readTyped('payments', { ...typed, amount: typed.amount ?? usual }, view, base),
    };
    const problem = paymentProblem(statement, payment);
    if (problem) throw invalidFields({ amount: problem });
    const repeat = {
      title: 'Record it a second time?',
      message: `${paymentTitle(payment)} is already on this stay for the same day.`,
      yes: 'Record again',
    };
    const repeated = looksRepeated(view.shown.where('payments', 'stay_id', stay.id), {
      id,
      ...payment,
    });
    if (!repeated || (await ask(repeat))) await commit([changeOf(payment)]);
  });

  return (
    <FormPage form={form}>
      <ChoiceField
        name="kind"
        label={`For ${guestName(view.shown, stay)}`}
        options={paymentKindsFor(statement).map((value) => ({
          value,
          label: LABELS.paymentKind[value],
        }))}
      />
      <TextField
        name="amount"
        kind="amount"
        label="Amount"
        hint={joinParts(
          `${balance.label} ${showMoney(balance.amount, view.currency)}`,
          statement.depositHeld !== ZERO && `deposit held ${showAmount(statement.depositHeld)}`,
        )}
        suffix={view.currency}
        follows={usual}
        onSubmitEditing={handleRecord}
      />
      {usualAmount(statement, kind) !== usual && (
        <Notice
          tone="waiting"
          title="This stay has just changed on another device"
          message="Check the amount against the balance above."
        />
      )}
      <SideBySide>
        <DateField name="paid_on" label="Date" />
        <DropdownField name="method" label="Method" options={optionsOf(LABELS.method)} />
      </SideBySide>
      <TextField name="note" label="Note" />
      <SubmitButton form={form} title="Save" onPress={handleRecord} />
    </FormPage>
  );
};

export default PaymentFormScreen;
