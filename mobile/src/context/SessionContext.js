import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { watchNetwork } from '../services/network';
import { dropQuestion } from '../utils/dialogs';
import { hideToast } from '../utils/toasts';

const SessionContext = createContext(null);

/** Syncs at once when the network or the app comes back. */
const useWakeUps = (sync) =>
  useEffect(() => {
    if (!sync) return undefined;
    const stopWatching = watchNetwork(sync.networkChanged);
    const front = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sync.syncNow(),
    );
    return () => {
      stopWatching();
      front.remove();
    };
  }, [sync]);

export const SessionProvider = ({ services, children }) => {
  const state = useStore(services.sessions.store);
  // Where the user goes next when the screens are swapped: 'residences' or 'newPassword'.
  const [landing, setLanding] = useState(null);
  useWakeUps(state.desk?.sync);

  // A question or a toast meant for one user must not be left for the next.
  const userId = state.session?.user.id;
  useEffect(
    () => () => {
      dropQuestion();
      hideToast();
    },
    [userId],
  );

  const value = useMemo(
    () => ({ ...services, ...state, landing, setLanding }),
    [services, state, landing],
  );
  return <SessionContext.Provider value={value}>{children}</SessionContext.Provider>;
};

export const useSession = () => useContext(SessionContext);
