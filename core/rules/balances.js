import { fromCents, showAmount, toCents } from './money.js';

/** What each kind of payment does to the amount paid and to the deposit held. */
export const PAYMENT_EFFECTS = {
  payment: { paid: 1, held: 0 },
  refund: { paid: -1, held: 0 },
  deposit_in: { paid: 0, held: 1 },
  deposit_out: { paid: 0, held: -1 },
  deposit_used: { paid: 1, held: -1 },
};

const effectOf = (payment) => PAYMENT_EFFECTS[payment.kind ?? 'payment'];
const sum = (rows, centsOf) => rows.reduce((total, row) => total + centsOf(row), 0);

export const paidCents = (payment) => effectOf(payment).paid * toCents(payment.amount);
const heldCents = (payment) => effectOf(payment).held * toCents(payment.amount);
export const damageCents = (entry) => toCents(entry.damage_charge);

/** A cancelled stay owes its fee in place of its total. */
export const chargeCents = (stay) =>
  toCents(stay.state === 'cancelled' ? stay.cancellation_fee : stay.total);

const balanceCents = (stay, entries, payments) =>
  chargeCents(stay) + sum(entries, damageCents) - sum(payments, paidCents);

export const totalPaid = (payments) => fromCents(sum(payments, paidCents));

const atLeastZero = (cents) => fromCents(Math.max(cents, 0));

/** A stay's account. `due` and `refundDue` are the two sides of `balance`. */
export const statementOf = (stay, entries, payments) => {
  const balance = balanceCents(stay, entries, payments);
  const held = sum(payments, heldCents);
  return {
    charge: fromCents(chargeCents(stay)),
    damage: fromCents(sum(entries, damageCents)),
    paid: totalPaid(payments),
    balance: fromCents(balance),
    due: atLeastZero(balance),
    refundDue: atLeastZero(-balance),
    depositHeld: fromCents(held),
    depositToTake: atLeastZero(toCents(stay.deposit) - held),
    depositToUse: atLeastZero(Math.min(held, balance)),
  };
};

/** The statement of a stay in a record set, with any entries and payments still being typed. */
export const statementIn = (records, stay, { entries = [], payments = [] } = {}) =>
  statementOf(
    stay,
    [...records.where('log_entries', 'stay_id', stay.id), ...entries],
    [...records.where('payments', 'stay_id', stay.id), ...payments],
  );

const USUAL_AMOUNT = {
  payment: 'due',
  refund: 'refundDue',
  deposit_in: 'depositToTake',
  deposit_out: 'depositHeld',
  deposit_used: 'depositToUse',
};

/** The amount that a payment of this kind most likely has, or null. */
export const usualAmount = (statement, kind) => {
  const amount = statement[USUAL_AMOUNT[kind]];
  return toCents(amount) > 0 ? amount : null;
};

/** Asked on the phone only. The server takes any sum: the money has changed hands. */
export const paymentProblem = (statement, payment) => {
  if (-paidCents(payment) > Math.max(toCents(statement.paid), 0)) {
    return `Only ${showAmount(statement.paid)} has been paid, so no more can be refunded.`;
  }
  if (-heldCents(payment) > Math.max(toCents(statement.depositHeld), 0)) {
    return `Only ${showAmount(statement.depositHeld)} of deposit is held.`;
  }
  return null;
};

export const looksRepeated = (payments, { id, amount, kind, paid_on }) =>
  payments.some(
    (other) =>
      other.id !== id &&
      other.amount === amount &&
      other.kind === kind &&
      other.paid_on === paid_on,
  );

/** The amounts, by kind of payment, that bring the balance and the deposit held to zero. */
export const settlementOf = (statement, depositUsed = statement.depositToUse) => ({
  deposit_used: depositUsed,
  payment: atLeastZero(toCents(statement.balance) - toCents(depositUsed)),
  refund: statement.refundDue,
  deposit_out: atLeastZero(toCents(statement.depositHeld) - toCents(depositUsed)),
});

/** The kinds of payment of which some amount could be recorded now. */
export const paymentKindsFor = (statement) =>
  Object.keys(PAYMENT_EFFECTS).filter(
    (kind) => !paymentProblem(statement, { kind, amount: '0.01' }),
  );
