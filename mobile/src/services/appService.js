import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { findBackend } from './backend';
import { createServices } from './createServices';
import deviceStorage from './deviceStorage';
import { forgetSignInLink, watchSignInLinks } from './signInLink';
import { claimStorage } from './soleWindow';

/** Runs the services on this device, for as long as this window is the active one. */
export const startApp = ({ notify }) => {
  const backend = findBackend();
  const store = createStore(() => ({
    services: null,
    elsewhere: false,
    linkToken: null,
    unsafe: !backend,
  }));
  if (!backend) return { store };

  const letGo = () => {
    store.getState().services?.sessions.stop();
    store.setState({ services: null, elsewhere: true });
  };

  const claim = (takeOver) =>
    claimStorage({
      takeOver,
      onLost: letGo,
      onGranted: () => {
        const services = createServices({
          storage: deviceStorage,
          newId: randomUUID,
          notify,
          ...backend,
        });
        services.sessions.open();
        store.setState({ services, elsewhere: false });
      },
    });

  // Whoever opens a sign-in link wants to work in that window.
  const stopWatching = watchSignInLinks((linkToken) => {
    const { elsewhere } = store.getState();
    store.setState({ linkToken, elsewhere: false });
    if (elsewhere) claim(true);
  });
  claim(store.getState().linkToken !== null);

  return {
    store,
    takeOver() {
      if (!store.getState().elsewhere) return;
      store.setState({ elsewhere: false });
      claim(true);
    },
    closeLink() {
      forgetSignInLink();
      store.setState({ linkToken: null });
    },
    stop() {
      stopWatching();
      letGo();
    },
  };
};
