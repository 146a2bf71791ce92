import { useWatch } from 'react-hook-form';
import { statementIn } from '../../../../core/rules/balances.js';
import { showDates } from '../../../../core/rules/days.js';
import { readAmount, ZERO } from '../../../../core/rules/money.js';
import { readTyped, toTyped } from '../../../../core/rules/typed.js';
import AppText from '../../components/common/AppText';
import FormPage from '../../components/common/FormPage';
import MissingPage from '../../components/common/MissingPage';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import StatementCard from '../../components/stays/StatementCard';
import { homeOf, useRecords } from '../../context/RecordsContext';
import { useRecordForm } from '../../context/useRecordForm';
import { guestName, placeOf } from '../../utils/display';

const CancelStayScreen = ({ route: { params } }) => {
  const view = useRecords();
  const { form, before, commit, changeOf } = useRecordForm(view, 'stays', params.id, (row) =>
    toTyped({ cancellation_fee: '' }, row),
  );
  const fee = useWatch({ control: form.fields.control, name: 'cancellation_fee' });
  const stay = view.shown.get('stays', params.id);
  if (!stay) return <MissingPage noun="stay" />;

  const again = before.state === 'cancelled';
  const cancelled = {
    ...stay,
    state: 'cancelled',
    cancellation_fee: readAmount(fee, view.currency).amount,
  };
  const handleCancel = form.submit((typed) => {
    const { cancellation_fee } = readTyped('stays', typed, view, stay);
    return commit([
      changeOf({
        state: 'cancelled',
        cancellation_fee: cancellation_fee ?? ZERO,
        cancelled_on: stay.cancelled_on ?? view.today,
      }),
    ]);
  });

  return (
    <FormPage form={form}>
      {!again && (
        <AppText>
          {`This frees ${placeOf(view.shown, stay)} for ${showDates(stay)}, and ${guestName(view.shown, stay)} owes only the fee. It cannot be undone. A no-show is cancelled the same way.`}
        </AppText>
      )}
      <TextField
        name="cancellation_fee"
        kind="amount"
        label="Fee to keep"
        suffix={view.currency}
        placeholder="0.00"
      />
      <StatementCard
        stay={cancelled}
        statement={statementIn(homeOf(view, 'stays', stay.id), cancelled)}
        currency={view.currency}
      />
      <SubmitButton
        form={form}
        variant="danger"
        title={again ? 'Save the fee' : 'Cancel this stay'}
        onPress={handleCancel}
      />
    </FormPage>
  );
};

export default CancelStayScreen;
