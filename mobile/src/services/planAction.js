// Turns what the user did into outbox items, refusing at once what the server would refuse.
import { Refusal } from '../../../core/rules/refusal.js';
import { validateRecord } from '../../../core/rules/schemas.js';
import { changedFields, settableFields } from '../../../core/sync/merge.js';
import { dependentsOf, editTime } from '../../../core/sync/outbox.js';
import { RecordSet } from '../../../core/sync/RecordSet.js';
import { NOUNS, PARENTS } from '../../../core/sync/relations.js';
import { replayItem } from '../../../core/sync/Replay.js';
import { describeChange } from './describeChange.js';

const UNTRIED = { attempts: 0, last_error: null, state: undefined, code: undefined };

export const stuckOn = (stuck, id) => stuck.filter((item) => item.record_id === id);
export const mergedPayload = (items) => Object.assign({}, ...items.map((item) => item.payload));

/** An item to be sent again. Under its old mutation id it would get the old answer. */
const renewed = (item, newId) => ({
  ...item,
  ...UNTRIED,
  mutation_id: newId(),
  replaces: [item.mutation_id],
});

/** `item` in the place of the stuck ones on its record, followed by those that waited for them. */
const inPlaceOf = (earlier, item, { synced, items, newId }) => {
  if (earlier.length === 0) return [item];
  const waiting = item.op === 'delete' ? [] : dependentsOf(synced, items, earlier);
  return [
    { ...item, replaces: earlier.map((each) => each.mutation_id) },
    ...waiting.filter((each) => !earlier.includes(each)).map((each) => renewed(each, newId)),
  ];
};

export const planRetry = (item, desk) => {
  const earlier = stuckOn(desk.stuck, item.record_id);
  const updated_at = editTime(desk.now, desk.shown.get(item.table, item.record_id));
  const payload = { ...mergedPayload(earlier), updated_at };
  return inPlaceOf(earlier, { ...renewed(earlier[0], desk.newId), payload }, desk);
};

const rowAfter = (writes, id) => writes.find((write) => write.id === id)?.row;

const fieldsToSend = ({ table, values, before }, current, lastDay) => {
  const start = before ?? current;
  const record = validateRecord(table, { ...start, ...values }, lastDay);
  if (start) return changedFields(table, start, record);
  const given = Object.entries(record).filter(([, value]) => value !== null);
  return settableFields(table, Object.fromEntries(given));
};

/**
 * A change is `{table, id, values}` or `{table, id, remove: true}`. A form adds `before`, the row as
 * it opened, so that only what the user edited is sent and others' edits meanwhile are kept.
 */
export const planAction = (changes, desk) => {
  const counted = new RecordSet(desk.counted);
  const shown = new RecordSet(desk.shown);

  return changes.flatMap((change) => {
    const { table, id, remove } = change;
    const current = shown.get(table, id);
    if (!current && remove) return [];
    if (!current && change.before) {
      throw new Refusal(
        'not_found',
        `This ${NOUNS[table]} was deleted, or is no longer in your residences.`,
      );
    }
    const earlier = stuckOn(desk.stuck, id);
    const edits = remove ? {} : fieldsToSend(change, current, desk.context.lastDay);
    // A second tap on Save finds nothing left to change.
    if (!remove && earlier.length === 0 && Object.keys(edits).length === 0) return [];

    const fields = remove ? {} : { ...mergedPayload(earlier), ...edits };
    const item = {
      mutation_id: desk.newId(),
      table,
      record_id: id,
      op: remove ? 'delete' : 'upsert',
      payload: { ...fields, updated_at: editTime(desk.now, current) },
      is_new: !remove && (!current || earlier.some((each) => each.is_new)),
      ...UNTRIED,
    };

    // What rests on a stuck record can be checked only where that record is shown.
    const restsOnStuck = PARENTS[table].some(
      ([field, parent]) => fields[field] && !counted.get(parent, fields[field]),
    );
    const isUnplaced = current && !item.is_new && !counted.get(table, id);
    const checkedOn = restsOnStuck || isUnplaced ? shown : counted;
    const { writes } = replayItem(checkedOn, item, desk.context);
    if (checkedOn === counted) counted.putAll(writes);
    const described = { ...item, ...describeChange(shown, item, rowAfter(writes, id) ?? current) };
    shown.putAll(writes);
    return inPlaceOf(earlier, described, desk);
  });
};
