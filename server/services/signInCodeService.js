import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { linkToken, SIGN_IN, wrongCode } from '../../core/rules/signIn.js';
import { takeNew } from '../db/chunks.js';

export const createSignInCodeService = ({ db, now, tokens, throttle, mail, sessions }) => {
  const codeHash = (email, code) => tokens.digest('code', `${email} ${code}`);
  const linkHash = (token) => tokens.digest('link', token);

  /** Deleting the row is what uses it up, so of two requests only one can succeed. */
  const redeem = async (match, client) => {
    const used = await db
      .deleteFrom('sign_in_codes')
      .where((eb) => eb.and(match))
      .where('expires_at', '>', now())
      .returning('email')
      .executeTakeFirst();
    if (!used) throw wrongCode();

    const { email } = used;
    const user = await db
      .insertInto('users')
      .values({ id: randomUUID(), email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirst();
    // The owner of the mailbox is here, so earlier tries no longer count against them.
    await throttle.clear('passwordsPerEmail', email);
    await throttle.clear('mailsPerEmail', email);
    await throttle.giveBack('mailsPerClient', client);
    return sessions.start(user.id, { proved: true });
  };

  return {
    async send(email, client) {
      await throttle.spend('mailsPerClient', client);
      await throttle.spend('mailsPerEmail', email);
      const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
      const token = linkToken(email, randomBytes(32).toString('base64url'));
      const row = {
        email,
        link_hash: linkHash(token),
        code_hash: codeHash(email, code),
        tries: 0,
        expires_at: now() + SIGN_IN.codeLife,
      };
      await db
        .insertInto('sign_in_codes')
        .values(row)
        .onConflict((conflict) => conflict.column('email').doUpdateSet(takeNew(Object.keys(row))))
        .execute();
      await mail.sendSignIn(email, { code, token });
    },

    // Wrong codes leave the link usable, or a stranger's guesses could lock its owner out.
    redeemLink: (token, client) => redeem({ link_hash: linkHash(token) }, client),

    async redeemCode({ email, code }, client) {
      await throttle.spend('guessesPerClient', client);
      const allowed = await db
        .updateTable('sign_in_codes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where('email', '=', email)
        .where('tries', '<', SIGN_IN.codeTries)
        .returning('email')
        .executeTakeFirst();
      if (!allowed) throw wrongCode();
      const session = await redeem({ email, code_hash: codeHash(email, code) }, client);
      await throttle.giveBack('guessesPerClient', client);
      return session;
    },
  };
};
