import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { invalidFields } from '../../core/rules/refusal.js';
import {
  requireFreshProof,
  wrongCredentials,
  wrongCurrentPassword,
} from '../../core/rules/signIn.js';

// argon2id, the library's default algorithm, at OWASP's recommended cost.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const FEWEST_GUESSES = 1e6;

let estimator;
const loadEstimator = async () => {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, l33tMaxSubstitutions: 8 });
};

const isCommon = async (password, email) => {
  // Its word lists take memory, so they are loaded when first needed.
  estimator ??= loadEstimator();
  return (
    (await estimator).check(password, [email, 'furnished', 'rentals']).guesses < FEWEST_GUESSES
  );
};

export const createPasswordService = ({ db, now, throttle, sessions }) => {
  // Checked in place of a missing hash, so that timing does not tell who has an account.
  const decoy = hash(randomUUID(), COST);

  const matches = async (email, storedHash, password) => {
    await throttle.spend('passwordsPerEmail', email);
    if (!(await verify(storedHash ?? (await decoy), password)) || !storedHash) return false;
    await throttle.clear('passwordsPerEmail', email);
    return true;
  };

  const findUser = (email) =>
    db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

  return {
    async signIn({ email, password }, client) {
      await throttle.spend('guessesPerClient', client);
      const user = await findUser(email);
      if (!(await matches(email, user?.password_hash, password))) throw wrongCredentials();
      await throttle.giveBack('guessesPerClient', client);
      const session = await sessions.start(user.id, { proved: false });
      // A change of password during the slow check must end this session too.
      if ((await findUser(email))?.password_hash === user.password_hash) return session;
      await sessions.signOut(session);
      throw wrongCredentials();
    },

    async set({ session, user }, { password, current_password }) {
      if (current_password === undefined) requireFreshProof(session, now());
      else if (!(await matches(user.email, user.password_hash, current_password))) {
        throw wrongCurrentPassword();
      }
      if (await isCommon(password, user.email)) {
        throw invalidFields({
          password: 'That password is too common. Try a few unrelated words.',
        });
      }
      const password_hash = await hash(password, COST);
      await db.transaction().execute(async (trx) => {
        await trx.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
        await trx
          .deleteFrom('sessions')
          .where('user_id', '=', user.id)
          .where('id', '!=', session.id)
          .where('ended', 'is', null)
          .execute();
      });
    },
  };
};
