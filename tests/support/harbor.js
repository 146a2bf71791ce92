import { ApiUser } from '../../demo/apiUser.js';

let addresses = 0;
export const someEmail = (name = 'user') => `${name}.${(addresses += 1)}@example.com`;

/** A new organization: Harbor View with unit A1 at 80 a night and 900 a month, and one tenant. */
export const openHarbor = async (backend, organization) => {
  const admin = await ApiUser.found(backend, someEmail('admin'), organization);
  const residence = await admin.add('residences', { name: 'Harbor View' });
  const addUnit = (label, residence_id = residence.id) =>
    admin.add('units', { residence_id, label, nightly_rate: '80.00', monthly_rate: '900.00' });
  const unit = await addUnit('A1');
  const tenant = await admin.add('tenants', {
    full_name: 'Céline Diallo',
    phone: '+33 6 39 98 12 34',
  });

  const booking = (check_in_date, check_out_date, more) => ({
    unit_id: unit.id,
    tenant_id: tenant.id,
    check_in_date,
    check_out_date,
    total: '240.00',
    ...more,
  });

  return {
    admin,
    residence,
    unit,
    tenant,
    addUnit,
    booking,
    book: (...terms) => admin.add('stays', booking(...terms)),
    log: (stay, kind, more) =>
      admin.add('log_entries', {
        stay_id: stay.id,
        kind,
        at: `${kind === 'check_in' ? stay.check_in_date : stay.check_out_date}T12:00:00Z`,
        ...more,
      }),

    /** A second residence with unit B1. */
    async addAnnex() {
      const annex = await admin.add('residences', { name: 'Hill Annex' });
      return { residence: annex, unit: await addUnit('B1', annex.id) };
    },

    /** The server's rows of a table, as the administrator gets them. */
    stored: async (table) => (await admin.pull()).tables[table],
  };
};
