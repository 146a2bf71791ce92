import { can, isLastAdministrator, LAST_ADMINISTRATOR } from './access.js';
import { invalidFields, Refusal } from './refusal.js';
import { SIGN_IN } from './signIn.js';
import { fold } from './text.js';

export const requireOrganization = ({ member }) => {
  if (!member) throw new Refusal('no_organization', 'Create or join an organization first.');
};

export const requireAdministrator = (member) => {
  if (!can(member, 'administer'))
    throw new Refusal('forbidden', 'Only an administrator can do this.');
};

export const alreadyAMember = () => new Refusal('in_use', 'You already belong to an organization.');

export const idTaken = () => invalidFields({ id: 'That id is taken.' });

export const invitationGone = () =>
  new Refusal('not_found', 'This invitation has expired or was withdrawn. Ask for a new one.');

export const isOpenInvitation = (member, email, now) =>
  member?.status === 'invited' &&
  member.email === email &&
  now - member.invited_at <= SIGN_IN.invitationLife;

/** The member row after an invitation. Inviting an active member changes nothing. */
export const invitedMember = (existing, { email, role, residence_ids }, { id, org_id, now }) => {
  if (existing?.status === 'active') return existing;
  return {
    ...(existing ?? { id, org_id, user_id: null, email }),
    role,
    residence_ids,
    status: 'invited',
    invited_at: now,
    updated_at: new Date(now).toISOString(),
  };
};

export const foundingMember = (user, { id, org_id, now }) => ({
  id,
  org_id,
  user_id: user.id,
  email: user.email,
  role: 'admin',
  residence_ids: [],
  status: 'active',
  updated_at: new Date(now).toISOString(),
});

/** What stays of a member whose account is deleted: enough to keep what they recorded. */
export const erasedMember = (member) => ({ ...member, email: null, status: 'removed' });

export const confirmOrganizationDeletion = ({ member, organization }, name) => {
  requireAdministrator(member);
  if (fold(name) !== fold(organization.name)) {
    throw invalidFields({ name: 'That is not the organization’s name.' });
  }
};

export const confirmAccountDeletion = (user, email) => {
  if (email !== user.email) throw invalidFields({ email: 'That is not your email address.' });
};

/** The last administrator cannot leave. */
export const requireSuccessor = (members, member) => {
  if (isLastAdministrator(members, member)) {
    throw new Refusal('in_use', `${LAST_ADMINISTRATOR} Or delete the organization.`);
  }
};
