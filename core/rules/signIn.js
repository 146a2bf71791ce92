import { invalidFields, Refusal } from './refusal.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export const SIGN_IN = {
  shortestPassword: 15,
  longestPassword: 128,
  codeDigits: 8,
  codeTries: 5,
  codeLife: 10 * MINUTE,
  proofLife: 10 * MINUTE,
  sessionIdle: 90 * DAY,
  sessionLife: 365 * DAY,
  invitationLife: 14 * DAY,
};

/** The codes with which the API ends a session, and what the user is told. */
export const SESSION_ENDINGS = {
  expired: 'Your session has ended. Sign in again.',
  removed: 'You are no longer a member of this organization.',
  organization_deleted: 'This organization has been deleted.',
};

export const sessionEnded = (code) => new Refusal(code, SESSION_ENDINGS[code]);

export const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'That email and password do not match.');

export const wrongCurrentPassword = () =>
  invalidFields({ current_password: 'That is not your current password.' });

export const wrongCode = () =>
  new Refusal('wrong_code', 'That code or link is wrong, used or expired. Use the newest email.');

/** Why a session no longer holds, or null. */
export const endingOf = (session, now) => {
  if (session.ended) return session.ended;
  const tooOld =
    now - session.refreshed_at > SIGN_IN.sessionIdle ||
    now - session.created_at > SIGN_IN.sessionLife;
  return tooOld ? 'expired' : null;
};

/**
 * What a genuine refresh token earns. The current one's parent is answered again, since the reply
 * that replaced it may have been lost. Any other shows that two devices hold the session.
 */
export const refreshVerdict = (session, generation) => {
  if (generation === session.generation) return 'rotate';
  return generation === session.generation - 1 ? 'repeat' : 'reused';
};

// A link's token carries its address, so the page can say whose it is without asking the server
// and a forged address makes the token worthless.
export const linkToken = (email, secret) =>
  `${btoa(email).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}.${secret}`;

export const addressOfLink = (token) => {
  const encoded = /^([\w-]+)\.[\w-]+$/.exec(token ?? '')?.[1];
  if (!encoded || encoded.length % 4 === 1) return null;
  const address = atob(encoded.replace(/-/g, '+').replace(/_/g, '/'));
  return /^[!-~]+@[!-~]+$/.test(address) ? address : null;
};

/** Without the current password, a new one takes a code or link redeemed a moment ago. */
export const requireFreshProof = (session, now) => {
  if (session.proved_at !== null && now - session.proved_at <= SIGN_IN.proofLife) return;
  throw new Refusal(
    'proof_needed',
    'Confirm that it is you, with your password or an emailed code.',
  );
};

/** The token in the address of a sign-in link. It rides in the fragment, which no server logs. */
export const tokenOfLink = (url) => /\blink\/?#token=([\w.-]*)/.exec(url ?? '')?.[1] ?? null;
