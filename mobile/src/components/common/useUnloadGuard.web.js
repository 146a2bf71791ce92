import { useEffect } from 'react';

const ask = (event) => event.preventDefault();

/** Has the browser ask before the page is reloaded or closed. */
export const useUnloadGuard = (active) =>
  useEffect(() => {
    if (active) window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
