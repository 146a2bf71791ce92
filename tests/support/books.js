import assert from 'node:assert/strict';

const ENTRIES_BY_STATE = {
  booked: '',
  cancelled: '',
  checked_in: 'check_in',
  checked_out: 'check_in,check_out',
};

/** What must hold of an organization's tables after any history, checked without core's help. */
export const assertSoundBooks = ({ residences, units, tenants, stays, log_entries, payments }) => {
  const has = (rows, id) => rows.some((row) => row.id === id);
  const live = stays.filter((stay) => stay.state !== 'cancelled');
  for (const [index, a] of live.entries()) {
    for (const b of live.slice(index + 1)) {
      const apart =
        a.unit_id !== b.unit_id ||
        a.check_out_date <= b.check_in_date ||
        b.check_out_date <= a.check_in_date;
      assert.ok(apart, 'a night is booked twice');
    }
  }
  for (const stay of stays) {
    const kinds = log_entries
      .filter((entry) => entry.stay_id === stay.id)
      .map((entry) => entry.kind);
    assert.equal(
      `${kinds.sort()}`,
      ENTRIES_BY_STATE[stay.state],
      'log entries, and their damage charges, do not fit the stay',
    );
    assert.ok(
      has(units, stay.unit_id) && has(tenants, stay.tenant_id),
      'a stay has lost its unit or tenant',
    );
  }
  for (const unit of units) {
    const inHouse = stays.some((stay) => stay.unit_id === unit.id && stay.state === 'checked_in');
    assert.equal(unit.status === 'occupied', inHouse, 'a unit’s status does not fit its guests');
    assert.ok(has(residences, unit.residence_id), 'a unit has lost its residence');
  }
  for (const payment of payments)
    assert.ok(has(stays, payment.stay_id), 'a payment has lost its stay');
};
