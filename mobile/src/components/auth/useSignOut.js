import { useState } from 'react';
import { countOf } from '../../../../core/rules/text.js';
import { useSession } from '../../context/SessionContext';
import { ask } from '../../utils/dialogs';
import { toastError } from '../../utils/toasts';

const EVERYWHERE = {
  title: 'Sign out everywhere?',
  message:
    'Every phone and browser that you use is signed out. Each keeps its unsent changes for you.',
  yes: 'Sign out everywhere',
  danger: true,
};

const questionFor = ({ unsent, offline }) => ({
  title: 'Sign out?',
  message: [
    unsent > 0 &&
      `${countOf(unsent, 'unsent change')} will wait on this phone until you sign in again. Nobody else will see them.`,
    offline &&
      'You are offline. Signing in again needs a network, so nobody can use the desk on this phone until it is back.',
  ]
    .filter(Boolean)
    .join('\n\n'),
  yes: 'Sign out anyway',
  no: 'Stay signed in',
  danger: true,
});

/** Signs out after trying to send what waits. It asks only if there is something to know. */
export const useSignOut = () => {
  const { account } = useSession();
  const [busy, setBusy] = useState(false);

  const signOut = async ({ everywhere = false } = {}) => {
    if (busy || (everywhere && !(await ask(EVERYWHERE)))) return;
    setBusy(true);
    try {
      const left = await account.sendBeforeSignOut();
      if (!left) return;
      const settled = everywhere || (left.unsent === 0 && !left.offline);
      if (settled || (await ask(questionFor(left)))) await account.signOut({ everywhere });
    } catch (error) {
      toastError(error);
    } finally {
      setBusy(false);
    }
  };
  return { signOut, busy };
};
