import { Refusal } from '../../core/rules/refusal.js';
import { countOf } from '../../core/rules/text.js';

const MINUTE = 60_000;

const THROTTLES = {
  passwordsPerEmail: { most: 10, window: 15 * MINUTE },
  mailsPerEmail: { most: 5, window: 15 * MINUTE },
  guessesPerAddress: { most: 200, window: 15 * MINUTE, byAddress: true },
  mailsPerAddress: { most: 100, window: 15 * MINUTE, byAddress: true },
  invitationsPerOrganization: { most: 200, window: 24 * 60 * MINUTE },
};

export const tooMany = (waitMs) =>
  new Refusal(
    'too_many',
    `Too many tries. Wait ${countOf(Math.ceil(waitMs / MINUTE), 'minute')}.`,
    {
      retry_after: Math.ceil(waitMs / 1000),
    },
  );

/** Counts tries in the database, so that limits hold across processes and restarts. */
export const createThrottleService = ({ settings, db, now, tokens }) => {
  const keyOf = (name, subject) => tokens.digest(name, subject);

  return {
    /** Counts first and asks after, so that tries made together cannot slip past the limit. */
    async spend(name, subject) {
      const { most, window, byAddress } = THROTTLES[name];
      // On a local server everyone has the same address.
      if (byAddress && settings.local) return;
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
      if (count > most) throw tooMany(expires_at - time);
    },

    async clear(name, subject) {
      await db.deleteFrom('attempts').where('key', '=', keyOf(name, subject)).execute();
    },
  };
};
