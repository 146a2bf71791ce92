import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { PAYMENT_EFFECTS } from '../../../../core/rules/balances.js';
import { draftMove, MOVE_FORM } from '../../../../core/rules/moveDraft.js';
import { entryOf } from '../../../../core/rules/stays.js';
import { wallTime } from '../../../../core/rules/zones.js';
import { useSession } from '../../context/SessionContext';
import { useRecordForm } from '../../context/useRecordForm';
import { bottomLine, guestName, joinParts, placeOf, showMoney } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import DateField from '../common/DateField';
import Fact from '../common/Fact';
import LeaveGuard from '../common/LeaveGuard';
import Notice from '../common/Notice';
import SheetInput from '../common/SheetInput';
import SheetPage from '../common/SheetPage';
import SideBySide from '../common/SideBySide';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import DatesOffer from './DatesOffer';
import ObstacleNotice from './ObstacleNotice';
import SettleUp from './SettleUp';
import StatementCard from './StatementCard';

const atCheckIn = (value) => (value ?? null) !== null && `At check-in: ${value}`;

/** The check-in or check-out form. Its state lives inside the sheet, or keystrokes get lost. */
const MoveForm = ({ kind, stay, view }) => {
  const { counted, currency, timezone } = view;
  const { newId, clock } = useSession();
  const { form, id, commit } = useRecordForm(view, 'log_entries', undefined, () => MOVE_FORM);
  const [opening] = useState(() => ({
    ids: {
      entry: id,
      ...Object.fromEntries(Object.keys(PAYMENT_EFFECTS).map((each) => [each, newId()])),
    },
    openedAt: clock.now(),
    paymentsAtFirst: [...counted.where('payments', 'stay_id', stay.id)],
  }));
  const { openedAt } = opening;
  const [today, time] = wallTime(openedAt, timezone).split('T');

  const draftAt = (typed, now) => draftMove(counted, { kind, stay, typed, now, ...opening }, view);
  const typed = form.fields.watch();
  const draft = draftAt(typed, openedAt);
  const leaving = kind === 'check_out';
  const arrival = leaving ? entryOf(counted, stay.id, 'check_in') : undefined;
  const balance = bottomLine(draft.statement);
  const handleConfirm = form.submit((values) => commit(draftAt(values, clock.now()).changes()));

  return (
    <FormProvider {...form.fields}>
      <LeaveGuard form={form} />
      <SheetPage
        title={LABELS.move[kind]}
        subtitle={joinParts(guestName(view.shown, stay), placeOf(view.shown, stay))}
        footer={
          <>
            <Fact strong label={balance.label} value={showMoney(balance.amount, currency)} />
            <SubmitButton
              form={form}
              title={`Confirm ${LABELS.entryKind[kind].toLowerCase()}`}
              disabled={Boolean(draft.obstacle)}
              onPress={handleConfirm}
            />
          </>
        }
      >
        {draft.obstacle && (
          <ObstacleNotice obstacle={draft.obstacle} stay={stay} view={view} inSheet />
        )}
        {!leaving && counted.get('units', stay.unit_id).status === 'cleaning' && (
          <Notice
            tone="waiting"
            title="This unit is still marked as cleaning"
            message="Make sure that it is ready before handing over the keys."
          />
        )}
        {draft.offer && (
          <DatesOffer
            form={form}
            kind={kind}
            stay={stay}
            offer={draft.offer}
            taken={draft.taken}
            view={view}
          />
        )}
        <SideBySide>
          <DateField name="day" label="Date" follows={today} />
          <DateField name="time" label="Time" mode="time" follows={time} />
        </SideBySide>
        <SideBySide>
          <TextField
            name="meter_reading"
            label="Meter reading"
            hint={atCheckIn(arrival?.meter_reading)}
            Input={SheetInput}
          />
          <TextField
            name="keys"
            kind="count"
            label={leaving ? 'Keys returned' : 'Keys handed over'}
            hint={atCheckIn(arrival?.keys)}
            Input={SheetInput}
          />
        </SideBySide>
        <TextField
          name="damage_charge"
          kind="amount"
          label="Damage charge"
          suffix={currency}
          placeholder="0.00"
          Input={SheetInput}
        />
        {draft.unsettled && (
          <SettleUp
            form={form}
            kind={kind}
            settling={typed.settle}
            lines={draft.lines}
            currency={currency}
          />
        )}
        {leaving && <StatementCard stay={stay} statement={draft.statement} currency={currency} />}
        <TextField
          name="condition_notes"
          kind="notes"
          label="Condition notes"
          hint={atCheckIn(arrival?.condition_notes)}
          Input={SheetInput}
        />
      </SheetPage>
    </FormProvider>
  );
};

export default MoveForm;
