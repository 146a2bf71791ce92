import { LIMITS } from '../../../core/rules/limits.js';
import { CallFailed } from './apiClient.js';
import { REPLIES } from './replies.js';

const STATE_BY_STATUS = { 403: 'dropped', 409: 'held', 422: 'held' };

/** Whether the failure may be caused by what was sent, and not by the way there. */
export const mayBeTheItems = (error) => error.status >= 500 || error.status === 413;

const onTheWire = ({ mutation_id, table, record_id, op, payload }) => ({
  mutation_id,
  table,
  record_id,
  op,
  payload,
});

/** Sends the outbox in order, and records each outcome. */
export const createPushService = ({ api, records, notify }) => {
  // Accepted by the server, but not yet brought back by a pull.
  const accepted = new Set();

  const sendOne = async (item, options) => {
    try {
      const reply = await api.post('/sync/push', item, { ...options, reply: REPLIES.accepted });
      return { status: 200, ...reply };
    } catch (error) {
      if (error.code === 'unreachable' || !STATE_BY_STATUS[error.status]) throw error;
      return { status: error.status, ...error.body };
    }
  };

  const send = async (batch, options) => {
    const items = batch.map(onTheWire);
    if (items.length === 1) return [await sendOne(items[0], options)];
    const reply = REPLIES.batch;
    const { results } = await api.post('/sync/push-batch', { items }, { ...options, reply });
    if (results.length !== items.length) throw new CallFailed();
    return results;
  };

  const settle = async (batch, results) => {
    const refusals = new Map();
    const overtaken = [];
    for (const [index, { status, code, message, superseded }] of results.entries()) {
      const item = batch[index];
      if (status === 200) {
        accepted.add(item.mutation_id);
        if (superseded.length > 0) overtaken.push(item);
      } else {
        const state = STATE_BY_STATUS[status] ?? 'held';
        refusals.set(item.mutation_id, {
          state,
          code,
          last_error: message,
          attempts: item.attempts + 1,
        });
      }
    }
    if (overtaken.length > 0) notify({ kind: 'superseded', item: overtaken[0] });
    if (refusals.size === 0) return;
    await records.amend(refusals);
    const item = batch.find((each) => refusals.has(each.mutation_id));
    notify({ kind: 'refused', item: { ...item, ...refusals.get(item.mutation_id) } });
  };

  const unsent = () =>
    records.store.getState().waiting.filter((item) => !accepted.has(item.mutation_id));

  return {
    accepted,

    async pushAll(options) {
      // After a batch fails, it is sent by halves until the item at fault stands alone.
      let suspects = unsent()[0]?.attempts > 0 ? 1 : 0;
      for (let items = unsent(); items.length > 0; items = unsent()) {
        const batch = items.slice(0, Math.ceil(suspects / 2) || LIMITS.batchItems);
        try {
          await settle(batch, await send(batch, options));
          suspects = Math.max(suspects - batch.length, 0);
        } catch (error) {
          if (!mayBeTheItems(error)) throw error;
          suspects = batch.length;
          if (batch.length > 1) continue;
          const [{ mutation_id, attempts }] = batch;
          const last_error = `The server failed on this change (error ${error.status}).`;
          await records.amend(new Map([[mutation_id, { attempts: attempts + 1, last_error }]]));
          throw error;
        }
      }
    },
  };
};
