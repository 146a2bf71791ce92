import { TABLES } from '../../../core/rules/schemas.js';
import { RecordSet } from '../../../core/sync/RecordSet.js';
import { keysUnder, readJson, removeKeys } from './storageLease.js';

// Android holds about 2 MB a value; 200 of the largest valid rows are 1.6 MB.
const ROWS_PER_PIECE = 200;
const PIECES_PER_CALL = 50;

const tablesPrefix = ({ userId, orgId }) => `tables:${userId}:${orgId}:`;

/** Removes every user's tables but those of `keep`. */
export const wipeTables = async (storage, keep) => {
  const keys = await keysUnder(storage, 'tables:');
  await removeKeys(
    storage,
    keys.filter((key) => !keep || !key.startsWith(tablesPrefix(keep))),
  );
};

const inGroups = async (list, work) => {
  for (let start = 0; start < list.length; start += PIECES_PER_CALL) {
    await work(list.slice(start, start + PIECES_PER_CALL));
  }
};

/** The server's rows under one `view`, and which piece of storage holds each. */
class Copy {
  constructor(view) {
    this.view = view;
    this.records = new RecordSet();
    this.pieces = Object.fromEntries(TABLES.map((table) => [table, []]));
    this.unsaved = new Set();
  }

  addPiece(table) {
    const piece = { table, number: this.pieces[table].length, ids: [] };
    this.pieces[table].push(piece);
    return piece;
  }

  /** Marks the pieces that hold these rows. One scan per pull costs less than a map per row. */
  touch(table, ids) {
    if (ids.size === 0) return;
    for (const piece of this.pieces[table]) {
      if (!piece.ids.some((id) => ids.has(id))) continue;
      piece.ids = piece.ids.filter((id) => this.records.get(table, id));
      this.unsaved.add(piece);
    }
  }

  take({ changes, deleted }) {
    for (const table of TABLES) {
      const touched = new Set();
      for (const id of deleted[table] ?? []) {
        if (this.records.get(table, id)) touched.add(id);
        this.records.put(table, id, undefined);
      }
      let last = this.pieces[table].at(-1);
      for (const row of changes[table] ?? []) {
        if (this.records.get(table, row.id)) touched.add(row.id);
        else {
          if (!last || last.ids.length >= ROWS_PER_PIECE) last = this.addPiece(table);
          last.ids.push(row.id);
          this.unsaved.add(last);
        }
        this.records.put(table, row.id, row);
      }
      this.touch(table, touched);
    }
  }

  restorePiece(piece, rows) {
    for (const row of rows) {
      // A kill between two writes can leave a row in two pieces. The next pull sets it right.
      if (this.records.get(piece.table, row.id)) this.unsaved.add(piece);
      else {
        piece.ids.push(row.id);
        this.records.put(piece.table, row.id, row);
      }
    }
  }

  textOf({ table, ids }) {
    return JSON.stringify(ids.map((id) => this.records.get(table, id)));
  }
}

/** One user's copy of the server's tables. The cursor names the pieces, and is written last. */
export const openTables = async (storage, owner) => {
  const prefix = tablesPrefix(owner);
  const cursorKey = `${prefix}cursor`;
  const keyOf = (view, { table, number }) => `${prefix}${view}:${table}:${number}`;

  const readCopy = async ({ view, pieceCounts }) => {
    const read = new Copy(view);
    const pieces = TABLES.flatMap((table) =>
      Array.from({ length: pieceCounts[table] }, () => read.addPiece(table)),
    );
    await inGroups(pieces, async (group) => {
      const texts = new Map(await storage.multiGet(group.map((piece) => keyOf(view, piece))));
      for (const piece of group)
        read.restorePiece(piece, JSON.parse(texts.get(keyOf(view, piece))));
    });
    return read;
  };

  let cursor = readJson(await storage.getItem(cursorKey));
  // Tables are only a copy: if any piece is unreadable, all is pulled again.
  let copy = cursor && (await readCopy(cursor).catch(() => null));
  if (!copy) {
    [cursor, copy] = [null, new Copy(null)];
    await removeKeys(storage, await keysUnder(storage, prefix));
  }
  let hasLeftovers = true;
  // Half a pull could show a stay without its payments, so nothing counts until the last page.
  // Pages that replace the tables fill a new copy meanwhile; others wait in a list.
  let incoming = null;

  const writePieces = (written) =>
    inGroups([...written.unsaved], async (group) => {
      await storage.multiSet(
        group.map((piece) => [keyOf(written.view, piece), written.textOf(piece)]),
      );
      for (const piece of group) written.unsaved.delete(piece);
    });

  return {
    records: () => copy.records,
    cursor: () => cursor,

    /** Where the next page starts: after the last one received, even if that pull broke off. */
    position: () => incoming?.position ?? cursor,

    async receive(page) {
      if (page.reset) incoming = { fresh: new Copy(page.view), pages: [] };
      incoming ??= { pages: [] };
      incoming.position = { since: page.since, view: page.view };
      if (!incoming.fresh) return void incoming.pages.push(page);
      incoming.fresh.take(page);
      // A new view has its own keys, so the old tables stay whole until the cursor moves.
      // A failure here leaves the pieces unsaved, for `save` to try again and report.
      if (page.more) await writePieces(incoming.fresh).catch(() => {});
    },

    /** Makes the pages received count, and says whether any row changed. */
    take(syncedAt) {
      const { fresh, pages, position } = incoming;
      incoming = null;
      if (fresh) [copy, hasLeftovers] = [fresh, true];
      for (const page of pages) copy.take(page);
      const pieceCounts = Object.fromEntries(
        TABLES.map((table) => [table, copy.pieces[table].length]),
      );
      cursor = { ...position, pieceCounts, syncedAt };
      return Boolean(fresh) || copy.unsaved.size > 0;
    },

    async save() {
      await writePieces(copy);
      await storage.setItem(cursorKey, JSON.stringify(cursor));
      if (!hasLeftovers) return;
      const isCurrent = (key) => key === cursorKey || key.startsWith(`${prefix}${copy.view}:`);
      const keys = await keysUnder(storage, prefix);
      await removeKeys(
        storage,
        keys.filter((key) => !isCurrent(key)),
      );
      hasLeftovers = false;
    },
  };
};
