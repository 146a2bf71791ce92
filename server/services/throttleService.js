import { Refusal } from '../../core/rules/refusal.js';
import { countOf } from '../../core/rules/text.js';

const MINUTE = 60_000;

const THROTTLES = {
  passwordsPerEmail: { most: 10, window: 15 * MINUTE },
  mailsPerEmail: { most: 5, window: 15 * MINUTE, advice: 'Or open the link in the newest email.' },
  // A sign-in that succeeds is given back, so a busy desk behind one address never meets these.
  guessesPerClient: { most: 200, window: 15 * MINUTE },
  mailsPerClient: { most: 600, window: 15 * MINUTE },
  invitationsPerOrganization: { most: 200, window: 24 * 60 * MINUTE },
};

export const tooMany = (waitMs, advice = '') =>
  new Refusal(
    'too_many',
    `Too many tries. Wait ${countOf(Math.ceil(waitMs / MINUTE), 'minute')}. ${advice}`.trim(),
    {
      retry_after: Math.ceil(waitMs / 1000),
    },
  );

/** Counts tries in the database, so that limits hold across processes and restarts. */
export const createThrottleService = ({ db, now, tokens }) => {
  const keyOf = (name, subject) => tokens.digest(name, subject);

  return {
    /** Counts first and asks after, so that tries made together cannot slip past the limit. */
    async spend(name, subject) {
      const { most, window, advice } = THROTTLES[name];
      const time = now();
      const fresh = { count: 1, expires_at: time + window };
      const unlessLapsed = (eb, column, value) =>
        eb.case().when('attempts.expires_at', '>', time).then(value).else(eb.ref(column)).end();
      const { count, expires_at } = await db
        .insertInto('attempts')
        .values({ key: keyOf(name, subject), ...fresh })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({
            count: unlessLapsed(eb, 'excluded.count', eb('attempts.count', '+', 1)),
            expires_at: unlessLapsed(eb, 'excluded.expires_at', eb.ref('attempts.expires_at')),
          })),
        )
        .returning(['count', 'expires_at'])
        .executeTakeFirst();
      if (count > most) throw tooMany(expires_at - time, advice);
    },

    async giveBack(name, subject) {
      await db
        .updateTable('attempts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('key', '=', keyOf(name, subject))
        .where('count', '>', 0)
        .execute();
    },

    async clear(name, subject) {
      await db.deleteFrom('attempts').where('key', '=', keyOf(name, subject)).execute();
    },
  };
};
