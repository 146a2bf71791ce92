import { randomUUID } from 'node:crypto';
import {
  alreadyAMember,
  foundingMember,
  idTaken,
  invitationGone,
  invitedMember,
  isOpenInvitation,
  requireAdministrator,
} from '../../core/rules/membership.js';
import { membershipReply, publicMember } from '../../core/sync/visibility.js';
import { findMembers } from '../db/members.js';
import { asMember, lockOrganization } from '../db/organizationLock.js';

/** Locks the user's row, so that two requests cannot each give them an organization. */
export const lockMembership = async (trx, user) => {
  await trx.updateTable('users').set({ email: user.email }).where('id', '=', user.id).execute();
  return (await findMembers(trx, { user_id: user.id, status: 'active' }))[0];
};

export const createOrganizationService = ({ db, now, throttle, mail }) => ({
  create: ({ user }, fields) =>
    db.transaction().execute(async (trx) => {
      const existing = await lockMembership(trx, user);
      if (existing && existing.org_id !== fields.id) throw alreadyAMember();
      const created = await trx
        .insertInto('organizations')
        .values({ ...fields, created_at: new Date(now()).toISOString(), last_stamp: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!created && !existing) throw idTaken();

      const { organization, saveMembers } = await lockOrganization(trx, fields.id, now());
      if (existing) return membershipReply(organization, existing);
      const member = foundingMember(user, { id: randomUUID(), org_id: fields.id, now: now() });
      await saveMembers([member]);
      return membershipReply(organization, member);
    }),

  async invite(caller, fields) {
    const { organization } = caller;
    requireAdministrator(caller.member);
    await throttle.spend('invitationsPerOrganization', organization.id);
    const invited = await asMember(db, caller, now(), async ({ members, saveMembers }) => {
      const existing = members.find((member) => member.email === fields.email);
      const ids = { id: randomUUID(), org_id: organization.id };
      const member = invitedMember(existing, fields, { ...ids, now: now() });
      await saveMembers([member]);
      return member;
    });
    if (invited.status === 'invited') {
      await mail.sendInvitation(invited.email, { organization, inviter: caller.user });
    }
    return { member: publicMember(invited) };
  },

  accept: ({ user }, memberId) =>
    db.transaction().execute(async (trx) => {
      const existing = await lockMembership(trx, user);
      if (existing && existing.id !== memberId) throw alreadyAMember();
      const [found] = await findMembers(trx, { id: memberId, email: user.email });
      if (!found) throw invitationGone();

      const { organization, members, saveMembers } = await lockOrganization(
        trx,
        found.org_id,
        now(),
      );
      if (existing) return membershipReply(organization, existing);
      const invitation = members.find((member) => member.id === memberId);
      if (!isOpenInvitation(invitation, user.email, now())) throw invitationGone();
      const member = { ...invitation, user_id: user.id, status: 'active' };
      await saveMembers([member]);
      return membershipReply(organization, member);
    }),
});
