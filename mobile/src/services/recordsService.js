import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { contextFor } from '../../../core/sync/applyChange.js';
import { dependentsOf, isDropped, isHeld, waitingBehind } from '../../../core/sync/outbox.js';
import { Replay } from '../../../core/sync/Replay.js';
import { planAction, planRetry } from './planAction.js';

const FAILURES_BEFORE_SETTING_ASIDE = 3;

const isCashInHand = (item) =>
  item.table === 'payments' && item.op === 'upsert' && !isDropped(item);

/** What the screens read and write: the server's tables with the user's outbox played over them. */
export const createRecordsService = ({ tables, outbox, membership, clock, newId, onSaved }) => {
  const inTurn = pLimit(1);
  const store = createStore(() => ({}));
  // Items that a pull has brought back, until they are cleared from the stored outbox.
  const landed = new Set();
  let replay;

  const who = () => {
    const { member, organization } = membership();
    return { member: tables.records().get('members', member.id) ?? member, organization };
  };

  /** Updates the screens. Items that were only appended are played over what is there. */
  const publish = (appended) => {
    const items = outbox.items().filter((item) => !landed.has(item.mutation_id));
    const behind = waitingBehind(tables.records(), items);
    if (!appended) replay = new Replay(tables.records());
    replay.add(appended ?? items, behind, contextFor(who(), clock.now()));
    const stuck = items.filter((item) => isHeld(item) || behind.has(item));
    store.setState({
      ...who(),
      loaded: tables.cursor() !== null,
      counted: replay.counted,
      shown: replay.shown(),
      marks: replay.marks,
      stuck,
      held: stuck.filter((item) => !behind.has(item)),
      waiting: items.filter((item) => !item.state && !behind.has(item)),
      dropped: items.filter(isDropped),
      failing: items.filter(
        (item) => !item.state && item.attempts >= FAILURES_BEFORE_SETTING_ASIDE,
      ),
      unreadable: outbox.unreadable(),
    });
  };

  const append = (plan) =>
    inTurn(async () => {
      const now = clock.now();
      const planned = plan({
        ...store.getState(),
        synced: tables.records(),
        items: outbox.items(),
        context: contextFor(who(), now),
        now,
        newId,
      });
      if (planned.length === 0) return;
      await outbox.append(planned);
      const replaced = planned.some((item) => item.replaces);
      publish(replaced ? undefined : outbox.items().slice(-planned.length));
      onSaved();
    });

  const rewrite = (work) => inTurn(() => work().finally(() => publish()));

  /** Changes outbox items by mutation id: to new fields, or away for null. */
  const amend = (changes) =>
    rewrite(() =>
      outbox.update((item) => {
        const change = changes.get(item.mutation_id);
        return change === undefined ? item : change && { ...item, ...change };
      }),
    );

  const dependents = (item) => dependentsOf(tables.records(), outbox.items(), [item]);

  publish();
  return {
    store,
    publish,
    amend,
    dependents,

    /** Saves one action. It resolves once the outbox has it, and throws if nothing was saved. */
    save: (changes) => append((desk) => planAction(changes, desk)),

    retry: (item) => append((desk) => (desk.stuck.includes(item) ? planRetry(item, desk) : [])),

    /** Gives up an item and those that need it. A payment leaves a read-only copy. */
    discard(item) {
      const copy = { state: 'dropped', last_error: 'Discarded. The money may have changed hands.' };
      const items = [item, ...dependents(item)];
      return amend(
        new Map(items.map((each) => [each.mutation_id, isCashInHand(each) ? copy : null])),
      );
    },

    setAside: (item) => amend(new Map([[item.mutation_id, { state: 'held' }]])).then(onSaved),

    discardUnreadable: () => rewrite(outbox.discardUnreadable),

    /** Takes in a whole pull. The items `sent` before it leave the outbox once it is stored. */
    async land(sent) {
      const changed = tables.take(clock.now());
      for (const id of sent) landed.add(id);
      if (changed || sent.length > 0) publish();
      await tables.save();
      if (landed.size === 0) return;
      await inTurn(() => outbox.update((item) => (landed.has(item.mutation_id) ? null : item)));
      landed.clear();
    },
  };
};
