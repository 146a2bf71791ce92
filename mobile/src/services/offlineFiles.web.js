const UPDATE_CHECK_MS = 60 * 60_000;

/** The service worker keeps the app's files. A new release is fetched now and runs at the next load. */
export const keepFilesOffline = async () => {
  if (__DEV__ || !isSecureContext) return;
  // Both fail while offline, and are tried again later.
  const registration = await navigator.serviceWorker.register('/sw.js').catch(() => null);
  setInterval(() => registration?.update().catch(() => {}), UPDATE_CHECK_MS);
};
