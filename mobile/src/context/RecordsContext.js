import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { lastAllowedDay } from '../../../core/rules/schemas.js';
import { dayIn } from '../../../core/rules/zones.js';

const MINUTE = 60_000;

const RecordsContext = createContext(null);

export const RecordsProvider = ({ desk, children }) => (
  <RecordsContext.Provider value={desk}>{children}</RecordsContext.Provider>
);

/** The open desk: `records` to write with, and `sync`. */
export const useDesk = () => useContext(RecordsContext);

export const useSyncStatus = (select) => useStore(useDesk().sync.store, select);

const leaving = new WeakSet();

/** Runs a save that ends in leaving the screen, which is not drawn again with what it has just saved. */
export const whileLeaving = async (navigation, save) => {
  leaving.add(navigation);
  try {
    await save();
  } catch (error) {
    leaving.delete(navigation);
    throw error;
  }
};

/** A store as a screen sees it: a covered screen keeps what it had until it is on top again. */
const seenFrom = (navigation, store) => {
  let seen = store.getState();
  return {
    subscribe: (onChange) => {
      const stops = [store.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
    getSnapshot: () =>
      navigation.isFocused() && !leaving.has(navigation) ? (seen = store.getState()) : seen,
  };
};

const everyMinute = (onTick) => {
  const timer = setInterval(onTick, MINUTE);
  return () => clearInterval(timer);
};

/** The records, the member and the organization, with today in the organization's zone. */
export const useRecords = () => {
  const navigation = useContext(NavigationContext);
  const { store } = useDesk().records;
  const { subscribe, getSnapshot } = useMemo(
    () => seenFrom(navigation, store),
    [navigation, store],
  );
  const state = useSyncExternalStore(subscribe, getSnapshot);
  const { currency, timezone } = state.organization;
  const today = useSyncExternalStore(everyMinute, () => dayIn(Date.now(), timezone));
  return useMemo(
    () => ({ ...state, currency, timezone, today, lastDay: lastAllowedDay(today) }),
    [state, currency, timezone, today],
  );
};

/** The set whose figures hold for a record. One that is stuck on this phone is only in `shown`. */
export const homeOf = ({ counted, shown }, table, id) => (counted.get(table, id) ? counted : shown);

/** How many things in Sync status wait for the user's decision. */
export const attentionCount = ({ held, dropped, failing, unreadable }) =>
  held.length + dropped.length + failing.length + unreadable;
