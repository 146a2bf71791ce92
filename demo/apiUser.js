// A user of the API without a phone, for the demo, the tests and the benchmarks.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '../core/rules/limits.js';
import { TABLES } from '../core/rules/schemas.js';

const replyOf = (status, headers, text) => ({
  status,
  headers,
  body: text ? JSON.parse(text) : undefined,
});

/** Reaches a server in this process, without a socket. */
export const injectInto =
  (app) =>
  async ({ method, path, query, authorization, body }) => {
    const headers = authorization ? { authorization } : {};
    const reply = await app.inject({
      method,
      url: path,
      query: query ?? {},
      headers,
      payload: body,
    });
    return replyOf(reply.statusCode, reply.headers, reply.body);
  };

export const overHttp =
  (origin, extraHeaders) =>
  async ({ method, path, query, authorization, body }) => {
    const headers = {
      ...extraHeaders,
      ...(authorization && { authorization }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const address = `${origin}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
    const reply = await fetch(address, { method, headers, body: body && JSON.stringify(body) });
    return replyOf(reply.status, Object.fromEntries(reply.headers), await reply.text());
  };

/** The newest code and link token for an address, in printed or delivered mail. */
export const signInMailIn = (text, email) => {
  const start = text.lastIndexOf(`Sign-in code for ${email}: `);
  const [, code, token] =
    (start >= 0 && /: (\d{8})[^]*?#token=(\S+)/.exec(text.slice(start))) || [];
  return code && { code, token };
};

const succeeded = ({ status, body }) => {
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
};

export const upsert = (table, payload, record_id = randomUUID()) => ({
  mutation_id: randomUUID(),
  table,
  record_id,
  op: 'upsert',
  payload,
});
export const removal = (table, record_id) => ({
  mutation_id: randomUUID(),
  table,
  record_id,
  op: 'delete',
});

/** `backend` has a `transport`, and `codeFor(email)`, which asks for a sign-in mail and reads it. */
export class ApiUser {
  static async signUp(backend, email) {
    const user = new ApiUser();
    user.backend = backend;
    const { code } = await backend.codeFor(email);
    user.session = succeeded(await user.send('POST', '/auth/magic-link/redeem', { email, code }));
    return user;
  }

  /** The administrator of a new organization. */
  static async found(backend, email, organization) {
    const user = await ApiUser.signUp(backend, email);
    const defaults = { id: randomUUID(), name: 'Harbor Rentals', currency: 'EUR', timezone: 'UTC' };
    succeeded(await user.post('/organizations', { ...defaults, ...organization }));
    await user.refresh();
    return user;
  }

  send(method, path, input) {
    const authorization = this.session && `Bearer ${this.session.access_token}`;
    return this.backend.transport({
      method,
      path,
      authorization,
      [method === 'GET' ? 'query' : 'body']: input,
    });
  }

  async refresh() {
    this.session = succeeded(
      await this.send('POST', '/auth/refresh', { refresh_token: this.session.refresh_token }),
    );
  }

  async call(method, path, input) {
    const reply = await this.send(method, path, input);
    if (reply.status !== 401) return reply;
    await this.refresh();
    return this.send(method, path, input);
  }

  post(path, body) {
    return this.call('POST', path, body);
  }

  push(item) {
    return this.post('/sync/push', item);
  }

  /** Pushes in batches, and throws unless every item is accepted. */
  async pushAll(items) {
    for (let start = 0; start < items.length; start += LIMITS.batchItems) {
      const batch = items.slice(start, start + LIMITS.batchItems);
      for (const result of succeeded(await this.post('/sync/push-batch', { items: batch }))
        .results) {
        succeeded({ status: result.status, body: result });
      }
    }
  }

  /** Creates one record and gives it as stored. */
  async add(table, payload, id) {
    return succeeded(await this.push(upsert(table, payload, id))).record;
  }

  /** Follows pages to the end: `{tables, deleted, cursor, reset}`, with each table as a list. */
  async pull(cursor) {
    const [byId, deleted] = [{}, []];
    let [page, reset] = [{ ...cursor, more: true }, false];
    while (page.more) {
      page = succeeded(
        await this.call('GET', '/sync', page.since && { since: page.since, view: page.view }),
      );
      reset ||= page.reset;
      deleted.push(...Object.values(page.deleted).flat());
      for (const [table, rows] of Object.entries(page.changes)) {
        for (const row of rows) (byId[table] ??= new Map()).set(row.id, row);
      }
    }
    const tables = Object.fromEntries(
      TABLES.map((table) => [table, [...(byId[table]?.values() ?? [])]]),
    );
    return { tables, deleted, reset, cursor: { since: page.since, view: page.view } };
  }

  async setPassword(password) {
    succeeded(await this.post('/auth/password', { password }));
  }

  /** Invites an address, and gives that user once they have joined. */
  async bringIn(email, role, residence_ids = []) {
    const { member } = succeeded(
      await this.post('/members/invite', { email, role, residence_ids }),
    );
    const user = await ApiUser.signUp(this.backend, email);
    succeeded(await user.post('/members/accept', { member_id: member.id }));
    await user.refresh();
    return user;
  }
}

/** A backend from its transport and a function that gives all the mail so far. */
export const backendOf = (transport, readMail) => ({
  transport,
  readMail,
  async codeFor(email) {
    const before = signInMailIn(readMail(), email)?.token;
    succeeded(await transport({ method: 'POST', path: '/auth/magic-link', body: { email } }));
    // Mail printed by another process can arrive after the reply.
    for (let tries = 0; tries < 500; tries += 1) {
      const mail = signInMailIn(readMail(), email);
      if (mail && mail.token !== before) return mail;
      await setTimeout(10);
    }
    throw new Error(`No sign-in mail came for ${email}.`);
  },
});
