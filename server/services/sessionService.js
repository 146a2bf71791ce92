import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isOpenInvitation } from '../../core/rules/membership.js';
import { endingOf, refreshVerdict, sessionEnded } from '../../core/rules/signIn.js';
import { membershipReply } from '../../core/sync/visibility.js';
import { inChunks } from '../db/chunks.js';
import { MEMBER_COLUMNS, toMember } from '../db/members.js';

const CALLER_COLUMNS = {
  sessions: ['id', 'generation', 'created_at', 'refreshed_at', 'proved_at', 'ended'],
  users: ['id', 'email', 'password_hash'],
  members: MEMBER_COLUMNS,
  organizations: [
    'id',
    'name',
    'currency',
    'timezone',
    'created_at',
    'deletion_requested_at',
    'last_stamp',
  ],
};

const columnsOf = (table, row) => {
  if (row[`${table}_id`] === null) return null;
  const columns = {};
  for (const column of CALLER_COLUMNS[table]) columns[column] = row[`${table}_${column}`];
  return columns;
};

const claimsOf = ({ session, user, member }) => ({
  sub: user.id,
  sid: session.id,
  org: member?.org_id ?? null,
  role: member?.role ?? null,
});

/** Marks members' sessions with the reason that their phones will be given. */
export const endSessions = (trx, members, ended) =>
  inChunks(
    members.map((member) => member.user_id),
    (userIds) =>
      trx
        .updateTable('sessions')
        .set({ ended })
        .where('user_id', 'in', userIds)
        .where('ended', 'is', null),
  );

export const createSessionService = ({ db, now, tokens }) => {
  // Every call runs this query, so it is compiled once.
  const callerQuery = db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('members', (join) =>
      join
        .onRef('members.user_id', '=', 'users.id')
        .on((eb) => eb('members.status', '=', sql.lit('active'))),
    )
    .leftJoin('organizations', 'organizations.id', 'members.org_id')
    .select(
      Object.entries(CALLER_COLUMNS).flatMap(([table, columns]) =>
        columns.map((column) => `${table}.${column} as ${table}_${column}`),
      ),
    )
    .where('sessions.id', '=', '')
    .compile();

  /** The live session with its user, member and organization, or a 401 that says why not. */
  const liveCaller = async (sessionId) => {
    const [row] = (await db.executeQuery({ ...callerQuery, parameters: [sessionId] })).rows;
    if (!row) throw sessionEnded('expired');
    const [session, user, member, organization] = Object.keys(CALLER_COLUMNS).map((table) =>
      columnsOf(table, row),
    );
    const ending = endingOf(session, now()) ?? (user ? null : 'expired');
    if (ending) throw sessionEnded(ending);
    return { session, user, member: member && toMember(member), organization };
  };

  const invitationsFor = async ({ email }) => {
    const rows = await db
      .selectFrom('members')
      .innerJoin('organizations', 'organizations.id', 'members.org_id')
      .select(['members.id', 'email', 'status', 'invited_at', 'role', 'name'])
      .where('email', '=', email)
      .execute();
    return rows
      .filter((row) => isOpenInvitation(row, email, now()))
      .map(({ id, name, role }) => ({ member_id: id, organization_name: name, role }));
  };

  /** A phone that was signed out when these were deleted may still hold an outbox for them. */
  const deletedOrganizationsOf = async (userId) => {
    const rows = await db
      .selectFrom('members')
      .innerJoin('users', 'users.email', 'members.email')
      .innerJoin('organizations', 'organizations.id', 'members.org_id')
      .select('org_id')
      .where('users.id', '=', userId)
      .where('deletion_requested_at', 'is not', null)
      .execute();
    return rows.map((row) => row.org_id);
  };

  const replyFor = async (caller, generation) => {
    const { session, user, member, organization } = caller;
    return {
      access_token: await tokens.accessToken(claimsOf(caller)),
      refresh_token: tokens.refreshToken(session.id, generation),
      user: { id: user.id, email: user.email },
      has_password: user.password_hash !== null,
      ...membershipReply(organization, member),
      invitations: member ? [] : await invitationsFor(user),
    };
  };

  const remove = (column, value) => db.deleteFrom('sessions').where(column, '=', value).execute();

  /** The caller who holds a refresh token. A reused token ends its session. */
  const holderOf = async (refreshToken) => {
    const token = tokens.readRefreshToken(refreshToken);
    if (!token) throw sessionEnded('expired');
    const caller = await liveCaller(token.sessionId);
    if (refreshVerdict(caller.session, token.generation) === 'reused') {
      await remove('id', token.sessionId);
      throw sessionEnded('expired');
    }
    return { caller, generation: token.generation };
  };

  return {
    async callerOf(claims) {
      if (!claims) throw sessionEnded('expired');
      const caller = await liveCaller(claims.sid);
      const live = claimsOf(caller);
      if (live.org !== claims.org || live.role !== claims.role) throw sessionEnded('expired');
      return caller;
    },

    /** `proved` says that the user has just shown that they can read their mailbox. */
    async start(userId, { proved }) {
      const [id, time] = [randomUUID(), now()];
      const times = { created_at: time, refreshed_at: time, proved_at: proved ? time : null };
      await db
        .insertInto('sessions')
        .values({ id, user_id: userId, generation: 0, ...times })
        .execute();
      const reply = await replyFor(await liveCaller(id), 0);
      return { ...reply, deleted_organization_ids: await deletedOrganizationsOf(userId) };
    },

    async refresh(refreshToken) {
      const { caller, generation } = await holderOf(refreshToken);
      // Matches nothing for the parent token, or for the loser of a race: both get the same reply.
      const rotation = db
        .updateTable('sessions')
        .set({ generation: generation + 1, refreshed_at: now() })
        .where('id', '=', caller.session.id)
        .where('generation', '=', generation);
      const [reply] = await Promise.all([replyFor(caller, generation + 1), rotation.execute()]);
      return reply;
    },

    async signOut({ refresh_token, everywhere }) {
      try {
        const { session, user } = (await holderOf(refresh_token)).caller;
        await (everywhere ? remove('user_id', user.id) : remove('id', session.id));
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    },
  };
};
