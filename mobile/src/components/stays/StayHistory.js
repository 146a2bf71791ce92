import { can } from '../../../../core/rules/access.js';
import { undoProblem } from '../../../../core/rules/stays.js';
import { sortedBy } from '../../../../core/rules/text.js';
import { useQuickSave } from '../../context/useQuickSave';
import { LABELS } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import SectionTitle from '../common/SectionTitle';
import LogEntryCard from './LogEntryCard';
import PaymentCard, { paymentTitle } from './PaymentCard';

const AFTER_UNDO = {
  check_in: 'The stay is booked again.',
  check_out: 'The guest is in house again.',
};

/** A stay's payments and log entries, with their undoing for those who may. */
const StayHistory = ({ stay, view }) => {
  const quickSave = useQuickSave();
  const { shown, counted, member } = view;
  const mayUndo = can(member, 'deleteHistory');
  const payments = sortedBy(
    shown.where('payments', 'stay_id', stay.id),
    (each) => each.paid_on + each.updated_at,
  );
  const entries = sortedBy(shown.where('log_entries', 'stay_id', stay.id), (entry) => entry.kind);

  const deletePayment = (payment) =>
    quickSave([{ table: 'payments', id: payment.id, remove: true }], {
      title: 'Delete this payment?',
      message: `${paymentTitle(payment)} leaves the statement. If money was handed back, record a refund instead.`,
      yes: 'Delete',
      danger: true,
    });

  const undoButton = (entry) => {
    if (!mayUndo || !counted.get('log_entries', entry.id) || undoProblem(entry, stay)) return null;
    const title = `Undo ${LABELS.entryKind[entry.kind].toLowerCase()}`;
    const message = `${AFTER_UNDO[entry.kind]} This log entry is deleted, with any damage charge on it. Payments stay.`;
    const question = { title: `${title}?`, message, yes: 'Undo', danger: true };
    const handleUndo = () =>
      quickSave([{ table: 'log_entries', id: entry.id, remove: true }], question);
    return <ActionButton variant="dangerLink" title={title} onPress={handleUndo} />;
  };

  return (
    <>
      {payments.length > 0 && <SectionTitle title="Payments" />}
      {payments.map((payment) => (
        <PaymentCard
          key={payment.id}
          payment={payment}
          view={view}
          onDelete={mayUndo && (() => deletePayment(payment))}
        />
      ))}
      {entries.length > 0 && <SectionTitle title="Log" />}
      {entries.map((entry) => (
        <LogEntryCard key={entry.id} entry={entry} view={view} footer={undoButton(entry)} />
      ))}
    </>
  );
};

export default StayHistory;
