// Turns what the user did into outbox items, refusing at once what the server would refuse.
import { Refusal } from '../../../core/rules/refusal.js';
import { validateRecord } from '../../../core/rules/schemas.js';
import { changedFields, settableFields } from '../../../core/sync/merge.js';
import { dependentsOf, editTime, fieldsOf } from '../../../core/sync/outbox.js';
import { RecordSet } from '../../../core/sync/RecordSet.js';
import { NOUNS, PARENTS } from '../../../core/sync/relations.js';
import { replayItem } from '../../../core/sync/Replay.js';
import { describeChange } from './describeChange.js';

const UNTRIED = { attempts: 0, last_error: null, state: undefined, code: undefined };

const stuckOn = (stuck, id) => stuck.filter((item) => item.record_id === id);
const mergedPayload = (items) => Object.assign({}, ...items.map((item) => item.payload));

/** The stuck items that setting these fields fixes: a record's creation, or an edit of one of them. */
const fixedBy = (stuck, id, names) => {
  const items = stuckOn(stuck, id);
  if (items.some((item) => item.is_new)) return items;
  return items.filter((item) => fieldsOf(item).some((name) => names.includes(name)));
};

/** A row as a form of these fields should open: with any refused edit, so that it can be fixed. */
export const draftOf = ({ shown, stuck }, table, id, names) => {
  const row = shown.get(table, id);
  return row && { ...row, ...mergedPayload(fixedBy(stuck, id, names)) };
};

/** An item to be sent again. Under its old mutation id it would get the old answer. */
const renewed = (item, newId) => ({
  ...item,
  ...UNTRIED,
  mutation_id: newId(),
  replaces: [item.mutation_id],
});

/** For a check-in on a stay whose move to another unit the server has not taken yet. */
const unitToExpect = (table, { kind, stay_id }, counted, synced) => {
  if (table !== 'log_entries' || kind !== 'check_in') return {};
  const [here, there] = [counted, synced].map((records) => records.get('stays', stay_id)?.unit_id);
  return here && there && here !== there ? { unit_id: here } : {};
};

/** A check-in that expects a unit follows its stay to wherever the fix puts it. */
const following = (item, fix) =>
  item.table === 'log_entries' && item.payload.unit_id && item.payload.stay_id === fix.record_id
    ? { ...item, payload: { ...item.payload, unit_id: fix.payload.unit_id } }
    : item;

/** `item` in the place of the stuck ones on its record, followed by those that waited for them. */
const inPlaceOf = (earlier, item, { synced, items, newId }) => {
  if (earlier.length === 0) return [item];
  const waiting = item.op === 'delete' ? [] : dependentsOf(synced, items, earlier);
  return [
    { ...item, replaces: earlier.map((each) => each.mutation_id) },
    ...waiting
      .filter((each) => !earlier.includes(each))
      .map((each) => renewed(following(each, item), newId)),
  ];
};

export const planRetry = (item, desk) => {
  const earlier = item.is_new ? stuckOn(desk.stuck, item.record_id) : [item];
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
    const earlier = remove
      ? stuckOn(desk.stuck, id)
      : fixedBy(desk.stuck, id, Object.keys(change.values));
    const edits = remove ? {} : fieldsToSend(change, current, desk.context.lastDay);
    // A second tap on Save finds nothing left to change.
    if (!remove && earlier.length === 0 && Object.keys(edits).length === 0) return [];

    const fields = remove ? {} : { ...mergedPayload(earlier), ...edits };
    const item = {
      mutation_id: desk.newId(),
      table,
      record_id: id,
      op: remove ? 'delete' : 'upsert',
      payload: {
        ...fields,
        ...unitToExpect(table, fields, counted, desk.synced),
        updated_at: editTime(desk.now, current),
      },
      is_new: !remove && (!current || earlier.some((each) => each.is_new)),
      ...UNTRIED,
    };

    // What rests on a stuck record can be checked only where that record is shown.
    const restsOnStuck = PARENTS[table].some(
      ([field, parent]) => fields[field] && !counted.get(parent, fields[field]),
    );
    if (restsOnStuck && table === 'log_entries')
      throw new Refusal('transition', 'Fix the stay first.');
    const isUnplaced = current && !item.is_new && !counted.get(table, id);
    const checkedOn = restsOnStuck || isUnplaced ? shown : counted;
    const { writes } = replayItem(checkedOn, item, desk.context);
    if (checkedOn === counted) counted.putAll(writes);
    const described = { ...item, ...describeChange(shown, item, rowAfter(writes, id) ?? current) };
    shown.putAll(writes);
    return inPlaceOf(earlier, described, desk);
  });
};
