import { attempt } from '../rules/refusal.js';
import { applyChange, newRow } from './applyChange.js';
import { isDropped, isHeld } from './outbox.js';
import { RecordSet } from './RecordSet.js';
import { missingParent } from './relations.js';

/** An outbox item over a set. The phone's own edits are never capped by its clock. */
export const replayItem = (records, item, context) =>
  applyChange(records, item, { ...context, now: item.payload.updated_at ?? context.now });

/**
 * The server's copy with the outbox played over it.
 * - `counted` has the changes that hold. Rules and figures read it.
 * - `shown()` adds the new records that are stuck, so that lists can show them.
 * - `marks` tags record ids as 'pending' or 'flagged'.
 */
export class Replay {
  constructor(synced) {
    this.counted = new RecordSet(synced);
    this.marks = new Map();
    this.unplaced = [];
  }

  add(items, behind, context) {
    for (const item of items) {
      if (isDropped(item)) continue;
      const stuck = isHeld(item) || behind.has(item);
      this.mark(item, stuck ? 'flagged' : 'pending');
      const applied = !stuck && attempt(() => replayItem(this.counted, item, context)).value;
      if (applied) this.counted.putAll(applied.writes);
      else if (item.is_new) {
        const row = attempt(() => newRow(item, context)).value;
        if (row) this.unplaced.push({ table: item.table, row });
      }
    }
  }

  mark({ table, record_id, payload }, mark) {
    const stayId = payload.stay_id ?? this.counted.get(table, record_id)?.stay_id;
    for (const id of stayId ? [record_id, stayId] : [record_id]) {
      if (this.marks.get(id) !== 'flagged') this.marks.set(id, mark);
    }
  }

  shown() {
    const shown = new RecordSet(this.counted);
    for (const { table, row } of this.unplaced) {
      const isNew = shown.lookUp(table, row.id) === undefined;
      // A stay is shown even so: it can be fixed by choosing another unit or tenant.
      if (isNew && (table === 'stays' || !missingParent(shown, table, row)))
        shown.put(table, row.id, row);
    }
    return shown;
  }
}
