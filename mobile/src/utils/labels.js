// The desk's words for stored values.
export const LABELS = {
  role: { admin: 'Administrator', owner: 'Owner', manager: 'Manager' },
  unitType: {
    studio: 'Studio',
    '1-bed': '1-bed',
    '2-bed': '2-bed',
    '3-bed+': '3-bed+',
    other: 'Other',
  },
  unitStatus: {
    available: 'Available',
    occupied: 'Occupied',
    cleaning: 'Cleaning',
    maintenance: 'Maintenance',
  },
  stayState: {
    booked: 'Booked',
    checked_in: 'Checked in',
    checked_out: 'Checked out',
    cancelled: 'Cancelled',
  },
  rateKind: { nightly: 'Nightly', monthly: 'Monthly' },
  channel: { direct: 'Direct', agency: 'Agency', platform: 'Platform', other: 'Other' },
  method: { cash: 'Cash', transfer: 'Transfer', card: 'Card', other: 'Other' },
  paymentKind: {
    payment: 'Payment',
    refund: 'Refund',
    deposit_in: 'Deposit taken',
    deposit_out: 'Deposit returned',
    deposit_used: 'Deposit used',
  },
  entryKind: { check_in: 'Check-in', check_out: 'Check-out' },
  move: { check_in: 'Check in', check_out: 'Check out' },
};

export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
