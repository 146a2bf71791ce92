import {
  confirmAccountDeletion,
  confirmOrganizationDeletion,
  erasedMember,
  isOpenInvitation,
  requireSuccessor,
} from '../../core/rules/membership.js';
import { SIGN_IN } from '../../core/rules/signIn.js';
import { findMembers } from '../db/members.js';
import { asMember, lockOrganization } from '../db/organizationLock.js';
import { lockMembership } from './organizationService.js';
import { endSessions } from './sessionService.js';

// Well inside the 30 days promised, even if the server is off for a while.
const PURGE_AFTER_MS = 7 * 24 * 60 * 60_000;

const removeWhere = (db, table, ...condition) =>
  db
    .deleteFrom(table)
    .where(...condition)
    .execute();

// Sessions that were ended with a reason stay, without their user, so that a phone that comes back
// late still learns that it must wipe itself.
const dropUser = async (trx, user) => {
  await trx
    .deleteFrom('sessions')
    .where('user_id', '=', user.id)
    .where('ended', 'is', null)
    .execute();
  await removeWhere(trx, 'sign_in_codes', 'email', '=', user.email);
  await removeWhere(trx, 'users', 'id', '=', user.id);
};

export const createDeletionService = ({ db, now }) => {
  /** Removes an account and its address from every organization. What it recorded stays. */
  const eraseAccount = async (trx, user) => {
    const rows = await findMembers(trx, { email: user.email });
    // Locks are always taken in the same order, so two deletions cannot wait for each other.
    for (const orgId of rows.map((row) => row.org_id).sort()) {
      const { members, saveMembers } = await lockOrganization(trx, orgId, now());
      const member = members.find((each) => each.email === user.email);
      requireSuccessor(members, member);
      await saveMembers([erasedMember(member)]);
    }
    await dropUser(trx, user);
  };

  const purgeAccountIfLoose = (user) =>
    db.transaction().execute(async (trx) => {
      if (await lockMembership(trx, user)) return;
      const rows = await findMembers(trx, { email: user.email });
      if (!rows.some((row) => isOpenInvitation(row, user.email, now()))) await dropUser(trx, user);
    });

  // Accounts go first: the organization's rows are the only list of them, should this be cut short.
  const purgeOrganization = async (orgId) => {
    for (const { user_id, email } of await findMembers(db, { org_id: orgId })) {
      if (user_id && email) await purgeAccountIfLoose({ id: user_id, email });
    }
    await removeWhere(db, 'organizations', 'id', '=', orgId);
  };

  return {
    deleteOrganization: (caller, name) =>
      asMember(db, caller, now(), async ({ trx, members, saveMembers }) => {
        confirmOrganizationDeletion(caller, name);
        await trx
          .updateTable('organizations')
          .set({ deletion_requested_at: new Date(now()).toISOString() })
          .where('id', '=', caller.organization.id)
          .execute();
        await saveMembers(members.map((member) => ({ ...member, status: 'removed' })));
        const active = members.filter((member) => member.status === 'active');
        await endSessions(trx, active, 'organization_deleted');
      }),

    closeAccount: ({ user }, email) =>
      db.transaction().execute(async (trx) => {
        confirmAccountDeletion(user, email);
        await lockMembership(trx, user);
        await eraseAccount(trx, user);
      }),

    /** Each step is a delete by id or age, so processes that race here do no harm. */
    async purge() {
      const due = await db
        .selectFrom('organizations')
        .select('id')
        .where('deletion_requested_at', '<=', new Date(now() - PURGE_AFTER_MS).toISOString())
        .execute();
      for (const { id } of due) await purgeOrganization(id);
      await removeWhere(db, 'attempts', 'expires_at', '<', now());
      await removeWhere(db, 'sign_in_codes', 'expires_at', '<', now());
      await removeWhere(db, 'sessions', 'created_at', '<', now() - SIGN_IN.sessionLife);
    },
  };
};
