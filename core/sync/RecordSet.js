import { TABLES } from '../rules/schemas.js';
import { sortedBy } from '../rules/text.js';

const NO_ROWS = Object.freeze([]);
const FEW_ROWS = 8;

const addTo = (index, value, row) => {
  const rows = index.get(value);
  if (rows) rows.push(row);
  else index.set(value, [row]);
};

/** Where a row with this key goes in a sorted list: before any with the same key. */
const placeOf = (rows, keyOf, key) => {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyOf(rows[middle]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
};

const resort = (rows, keyOf, before, row) => {
  if (before) rows.splice(rows.indexOf(before, placeOf(rows, keyOf, keyOf(before))), 1);
  if (row) rows.splice(placeOf(rows, keyOf, keyOf(row)), 0, row);
};

/**
 * Rows by table and id, with an index for each field that is asked about. A set made over a `base`
 * shows its own writes on top and leaves the base untouched. Rows are never changed in place, and
 * the arrays returned belong to the set: copy one before sorting or keeping it.
 */
export class RecordSet {
  constructor(base = null) {
    this.base = base;
    this.watchers = [];
    this.tables = {};
    for (const table of TABLES)
      this.tables[table] = { rows: new Map(), indexes: new Map(), orders: new Map() };
  }

  /** The row, null if it was deleted, or undefined if it is unknown. */
  lookUp(table, id) {
    const row = this.tables[table].rows.get(id);
    return row === undefined ? this.base?.lookUp(table, id) : row;
  }

  get(table, id) {
    return this.lookUp(table, id) ?? undefined;
  }

  /** Stores a row. Null leaves a tombstone; undefined forgets the id altogether. */
  put(table, id, row) {
    const own = this.tables[table];
    const before = own.rows.get(id);
    for (const [field, index] of own.indexes) {
      const siblings = before && index.get(before[field]);
      siblings?.splice(siblings.indexOf(before), 1);
      if (row) addTo(index, row[field], row);
    }
    for (const [keyOf, rows] of own.orders) resort(rows, keyOf, before, row);
    if (row === undefined) own.rows.delete(id);
    else own.rows.set(id, row);
    own.list = null;
    for (const watcher of this.watchers) watcher(table, row ?? before);
  }

  /** Calls `watcher(table, row)` after each write, with the row written or the one removed. */
  watch(watcher) {
    this.watchers.push(watcher);
  }

  putAll(writes) {
    for (const { table, id, row } of writes) this.put(table, id, row);
  }

  /** What this set holds over its base. */
  writes() {
    return TABLES.flatMap((table) =>
      [...this.tables[table].rows].map(([id, row]) => ({ table, id, row })),
    );
  }

  all(table) {
    const own = this.tables[table];
    if (!own.list) {
      const rows = [...own.rows.values()];
      own.list = this.over(
        table,
        this.base?.all(table),
        rows.includes(null) ? rows.filter(Boolean) : rows,
      );
    }
    return own.list;
  }

  where(table, field, value) {
    const own = this.tables[table];
    const inherited = this.base?.where(table, field, value);
    if (own.rows.size === 0) return inherited ?? NO_ROWS;
    let index = own.indexes.get(field);
    if (!index) {
      own.indexes.set(field, (index = new Map()));
      for (const row of own.rows.values()) if (row) addTo(index, row[field], row);
    }
    return this.over(table, inherited, index.get(value) ?? NO_ROWS);
  }

  /** All rows in the order of `keyOf`. Sorted once for each such function, then kept in order. */
  sorted(table, keyOf) {
    const own = this.tables[table];
    if (this.base) {
      const rows = [...this.base.sorted(table, keyOf)];
      for (const [id, row] of own.rows) resort(rows, keyOf, this.base.get(table, id), row);
      return rows;
    }
    if (!own.orders.has(keyOf)) own.orders.set(keyOf, sortedBy(this.all(table), keyOf));
    return own.orders.get(keyOf);
  }

  over(table, inherited, ownRows) {
    if (!inherited?.length) return ownRows;
    const { rows } = this.tables[table];
    if (rows.size === 0) return inherited;
    // A few overlaid rows are quicker to find in the list than each row of the list among them.
    if (rows.size > FEW_ROWS) return inherited.filter((row) => !rows.has(row.id)).concat(ownRows);
    const merged = inherited.concat(ownRows);
    for (const id of rows.keys()) {
      const replaced = this.base.get(table, id);
      if (replaced && inherited.includes(replaced)) merged.splice(merged.indexOf(replaced), 1);
    }
    return merged;
  }
}
