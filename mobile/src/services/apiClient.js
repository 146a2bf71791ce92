import { create } from 'axios';
import { REPLIES } from './replies.js';

export const TIMEOUT_MS = 15_000;

const UNREACHABLE = {
  code: 'unreachable',
  message: 'No connection to the server. Check the network and try again.',
};

/** A call that did not succeed. `body` is the API's refusal, if it was the API that answered. */
export class CallFailed extends Error {
  constructor({ status = 0, body = UNREACHABLE, retryAfter = 0, timedOut = false } = {}) {
    super(body.message);
    Object.assign(this, {
      status,
      code: body.code,
      body,
      retryAfterMs: retryAfter * 1000,
      timedOut,
    });
  }
}

// A captive portal or a proxy can answer with any status, so the body must be ours too.
const failureOf = ({ status, data, headers }) =>
  new CallFailed({
    status,
    body: status >= 400 ? REPLIES.refusal.safeParse(data).data : undefined,
    retryAfter: Number(headers['retry-after']) || 0,
  });

/** Lets a function from a request to `{status, body}` take the network's place. */
const adapterFor = (transport) => async (config) => {
  const { method, url, params, headers, data } = config;
  const reply = await transport({
    method: method.toUpperCase(),
    path: url,
    query: params,
    authorization: headers.get('Authorization'),
    body: data && JSON.parse(data),
  });
  return { status: reply.status, data: reply.body, headers: reply.headers ?? {}, config };
};

/**
 * A call takes axios's options and these:
 * - `expect`: the status of success, 200 unless given; `reply`: the schema of its body.
 * - `as`: gives the credentials of the session that makes the call, and throws once that is over.
 */
export const createApiClient = ({ baseURL, transport }) => {
  const client = create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...(transport && { adapter: adapterFor(transport) }),
  });

  client.interceptors.request.use((config) => {
    config.sentToken = config.as?.().accessToken;
    if (config.as) config.headers.set('Authorization', `Bearer ${config.sentToken}`);
    return config;
  });

  client.interceptors.response.use(
    async (response) => {
      const { as, expect = 200, reply, retried, sentToken } = response.config;
      const credentials = as?.();
      if (response.status === expect) {
        const { data, error } = reply?.safeParse(response.data) ?? {};
        if (!error) return data;
      }
      const failure = failureOf(response);
      if (!as || retried || failure.status !== 401 || failure.code === UNREACHABLE.code)
        throw failure;
      await credentials.renew(sentToken);
      return client.request({ ...response.config, retried: true });
    },
    // Axios's error holds the request, tokens included, so it goes no further.
    (error) => {
      throw new CallFailed({ timedOut: ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code) });
    },
  );

  return {
    get: (url, options) => client.get(url, options),
    post: (url, body, options) => client.post(url, body, options),
  };
};
