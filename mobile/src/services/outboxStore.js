import { z } from 'zod';
import { TABLES } from '../../../core/rules/schemas.js';
import { keysUnder, readJson, removeKeys } from './storageLease.js';

const ITEMS_PER_PIECE = 100;

const PIECE = z.object({
  email: z.string(),
  organizationName: z.string(),
  items: z.array(
    z.looseObject({
      mutation_id: z.string(),
      table: z.enum(TABLES),
      record_id: z.string(),
      payload: z.looseObject({}),
    }),
  ),
});

const outboxPrefix = ({ userId, orgId }) => `outbox:${userId}:${orgId}:`;

/** Stored pieces in order. An unreadable one has no `items`, and is never written over. */
const readPieces = async (storage, prefix) => {
  const keys = await keysUnder(storage, prefix);
  const stored = keys.length > 0 ? await storage.multiGet(keys) : [];
  return stored
    .map(([key, text]) => {
      const [, userId, orgId, number] = key.split(':');
      return {
        key,
        userId,
        orgId,
        number: Number(number),
        ...PIECE.safeParse(readJson(text)).data,
      };
    })
    .sort((a, b) => a.number - b.number);
};

// A fix is one write that names the items it replaces; they are cleared away afterwards.
const liveItems = (pieces) => {
  const items = [].concat(...pieces.map((piece) => piece.items ?? []));
  const replaced = new Set(items.filter((item) => item.replaces).flatMap((item) => item.replaces));
  return replaced.size > 0 ? items.filter((item) => !replaced.has(item.mutation_id)) : items;
};

/** Every outbox on the device: `{userId, orgId, email, organizationName, items}`. */
export const listOutboxes = async (storage) => {
  const byOwner = new Map();
  for (const piece of await readPieces(storage, 'outbox:')) {
    if (!piece.items) continue;
    byOwner.set(outboxPrefix(piece), [...(byOwner.get(outboxPrefix(piece)) ?? []), piece]);
  }
  return [...byOwner.values()].map((pieces) => {
    const { userId, orgId, email, organizationName } = pieces[0];
    return { userId, orgId, email, organizationName, items: liveItems(pieces) };
  });
};

/** Removes the outboxes of a user, of an organization, or of the one in the other. */
export const wipeOutboxes = async (storage, { userId, orgId }) => {
  const matches = (key) => {
    const [, user, organization] = key.split(':');
    return user === (userId ?? user) && organization === (orgId ?? organization);
  };
  await removeKeys(storage, (await keysUnder(storage, 'outbox:')).filter(matches));
};

/** One user's outbox in one organization. Its caller makes one change at a time. */
export const openOutbox = async (storage, owner) => {
  const prefix = outboxPrefix(owner);
  const { email, organizationName } = owner;
  let pieces = await readPieces(storage, prefix);
  let items = liveItems(pieces);

  // Memory follows storage, so a failed write changes nothing.
  const write = async (piece, next) => {
    if (next.length === 0) await storage.multiRemove([piece.key]);
    else await storage.setItem(piece.key, JSON.stringify({ email, organizationName, items: next }));
    piece.items = next;
    if (!pieces.includes(piece)) pieces.push(piece);
    pieces = pieces.filter((each) => each.items?.length !== 0);
    items = liveItems(pieces);
  };

  const pieceWithRoom = () => {
    const last = pieces.at(-1);
    if (last?.items?.length < ITEMS_PER_PIECE) return last;
    const number = (last?.number ?? 0) + 1;
    return { key: `${prefix}${number}`, number, items: [] };
  };

  return {
    items: () => items,
    unreadable: () => pieces.filter((piece) => !piece.items).length,

    /** Stores the items of one action in one write. */
    append(added) {
      const piece = pieceWithRoom();
      const lastId = items.at(-1)?.id ?? 0;
      const numbered = added.map((item, index) => ({ ...item, id: lastId + index + 1 }));
      return write(piece, [...piece.items, ...numbered]);
    },

    /** Replaces each item by `change(item)`, or removes it for null. Oldest pieces go first. */
    async update(change) {
      const live = new Set(items);
      for (const piece of pieces.filter((each) => each.items)) {
        const next = piece.items.map((item) => (live.has(item) ? change(item) : null));
        if (next.some((item, index) => item !== piece.items[index])) {
          await write(piece, next.filter(Boolean));
        }
      }
    },

    async discardUnreadable() {
      for (const piece of pieces.filter((each) => !each.items)) await write(piece, []);
    },
  };
};
