import { z } from 'zod';
import * as field from '../rules/fields.js';
import { attempt, parseOrRefuse, Refusal } from '../rules/refusal.js';
import { TABLES } from '../rules/schemas.js';
import { applyChange, contextFor } from './applyChange.js';
import { RecordSet } from './RecordSet.js';
import { recordFor, rescopedBy } from './visibility.js';

const ITEM = z.object(
  {
    mutation_id: field.line(64, 'A mutation id is a short text.').nullish(),
    table: field.oneOf(TABLES),
    record_id: field.id(),
    op: field.oneOf(['upsert', 'delete']),
    payload: z.preprocess(
      (payload) => payload ?? {},
      z.looseObject({ updated_at: field.timestamp.optional() }, 'A payload is a JSON object.'),
    ),
  },
  'An item is a JSON object.',
);

/** Each pushed item as `{value}` or, if it is malformed, `{refusal}`. */
export const readItems = (items) => items.map((item) => attempt(() => parseOrRefuse(ITEM, item)));

const outcomeOf = (refusal) => ({ status: refusal.status, ...refusal.body });

/**
 * Applies the result of `readItems` in order. `receipts` maps the user's mutation ids to their
 * outcomes, which hold no record: a repeat is answered with the record as it is now.
 */
export const applyBatch = (stored, entries, { member, organization, now, receipts }) => {
  const records = new RecordSet(stored);
  const context = contextFor({ member, organization }, now);
  const newReceipts = new Map();
  const rescoped = new Set();

  const change = (item) => {
    if (context.member.status !== 'active') {
      throw new Refusal('forbidden', 'You are no longer a member of this organization.');
    }
    const { writes, superseded } = applyChange(records, item, context);
    for (const write of writes) for (const id of rescopedBy(records, write)) rescoped.add(id);
    records.putAll(writes);
    // An administrator who steps down has the new role for the rest of the batch.
    if (item.table === 'members') context.member = records.get('members', member.id);
    return { status: 200, superseded };
  };

  const settle = (item) => {
    const seen = receipts.get(item.mutation_id) ?? newReceipts.get(item.mutation_id);
    if (seen) return seen;
    const { value, refusal } = attempt(() => change(item));
    const outcome = value ?? outcomeOf(refusal);
    if (item.mutation_id) newReceipts.set(item.mutation_id, outcome);
    return outcome;
  };

  const results = entries.map(({ value: item, refusal }) => {
    const outcome = refusal ? outcomeOf(refusal) : settle(item);
    if (outcome.status !== 200) return outcome;
    return { ...outcome, record: recordFor(records, context.member, item.table, item.record_id) };
  });
  const removed = stored
    .all('members')
    .filter(
      ({ id, status }) => status === 'active' && records.get('members', id).status !== status,
    );
  return { results, writes: records.writes(), newReceipts, rescoped, removed };
};
