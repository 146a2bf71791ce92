import { sessionEnded } from '../../core/rules/signIn.js';
import { nextStamp } from '../../core/sync/pull.js';
import { findMembers, writeMembers } from './members.js';
import { writeRecords } from './records.js';

/**
 * Takes the organization's write lock for the rest of a transaction, which must start with this
 * call or another write: SQLite cannot turn a reader into a writer once another has written.
 * `save` stamps rows under the lock, so stamps rise in the order of commits and no pull skips one.
 */
export const lockOrganization = async (trx, orgId, now) => {
  const update = (values) => trx.updateTable('organizations').set(values).where('id', '=', orgId);
  const organization = await update((eb) => ({ last_stamp: eb.ref('last_stamp') }))
    .returningAll()
    .executeTakeFirst();
  if (!organization) throw sessionEnded('organization_deleted');

  let stamp = organization.last_stamp;
  const save = async (writes) => {
    if (writes.length === 0) return;
    const stamped = writes.map((write) => ({ ...write, stamp: (stamp = nextStamp(stamp, now)) }));
    const isMember = (write) => write.table === 'members';
    await writeMembers(trx, stamped.filter(isMember));
    await writeRecords(
      trx,
      orgId,
      stamped.filter((write) => !isMember(write)),
    );
    await update({ last_stamp: stamp }).execute();
  };
  const saveMembers = (rows) => save(rows.map((row) => ({ table: 'members', row })));
  return { organization, members: await findMembers(trx, { org_id: orgId }), save, saveMembers };
};

/** Runs `work` under the lock as the caller, who may have been demoted while waiting for it. */
export const asMember = (db, caller, now, work) =>
  db.transaction().execute(async (trx) => {
    const locked = await lockOrganization(trx, caller.organization.id, now);
    const member = locked.members.find((each) => each.id === caller.member.id);
    if (member.status !== 'active' || member.role !== caller.member.role) {
      throw sessionEnded('expired');
    }
    return work({ ...locked, trx, member });
  });
