import { LIMITS } from '../../../core/rules/limits.js';
import { remainderOf } from '../../../core/sync/outbox.js';
import { CallFailed } from './apiClient.js';
import { REPLIES } from './replies.js';

// The refusals that are about an item. Any other, such as one of an insecure link, is about the call.
const VERDICTS = ['forbidden', 'overlap', 'invalid', 'transition', 'missing_parent', 'in_use'];

/** Whether the failure may be caused by what was sent, and not by the way there. */
const mayBeTheItems = (error) => error.status >= 500 || error.status === 413;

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
  // After a batch fails, it is sent by halves until the item at fault stands alone.
  let suspects = 0;

  const sendOne = async (item, options) => {
    try {
      const reply = await api.post('/sync/push', item, { ...options, reply: REPLIES.accepted });
      return { status: 200, ...reply };
    } catch (error) {
      if (!VERDICTS.includes(error.code)) throw error;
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
        const state = status === 403 ? 'dropped' : 'held';
        refusals.set(item.mutation_id, {
          state,
          code,
          last_error: message,
          attempts: item.attempts + 1,
        });
      }
    }
    if (overtaken.length > 0) notify({ kind: 'superseded', item: overtaken[0] });
    const taken = batch.filter((item) => accepted.has(item.mutation_id));
    const refused = batch.filter((item) => refusals.has(item.mutation_id));
    // A refused edit that the user has since corrected must not come back to undo the correction.
    const changes = new Map(refusals);
    for (const item of [...records.store.getState().held, ...refused]) {
      const rest = remainderOf(item, taken);
      if (rest !== item)
        changes.set(
          item.mutation_id,
          rest && { ...refusals.get(item.mutation_id), payload: rest.payload },
        );
    }
    if (changes.size > 0) await records.amend(changes);
    const item = refused.find((each) => changes.get(each.mutation_id));
    if (item) notify({ kind: 'refused', item: { ...item, ...refusals.get(item.mutation_id) } });
  };

  const unsent = () =>
    records.store.getState().waiting.filter((item) => !accepted.has(item.mutation_id));

  return {
    accepted,

    async pushAll(options) {
      for (let items = unsent(); items.length > 0; items = unsent()) {
        const batch = items.slice(0, Math.ceil(suspects / 2) || LIMITS.batchItems);
        try {
          await settle(batch, await send(batch, options));
          suspects = Math.max(suspects - batch.length, 0);
        } catch (error) {
          if (!mayBeTheItems(error)) throw error;
          suspects = batch.length;
          if (batch.length === 1) throw Object.assign(error, { item: batch[0] });
        }
      }
    },

    /** Counts a failure against its item, once the server has shown that it is otherwise well. */
    blame({ item, status }) {
      const last_error = `The server failed on this change (error ${status}).`;
      return records.amend(
        new Map([[item.mutation_id, { attempts: item.attempts + 1, last_error }]]),
      );
    },
  };
};
