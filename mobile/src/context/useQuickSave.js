import { ask } from '../utils/dialogs';
import { toastError, toastSaved } from '../utils/toasts';
import { useDesk } from './RecordsContext';

/** Saves changes made by one tap, after a question if one is given. Resolves to whether it did. */
export const useQuickSave = () => {
  const { records } = useDesk();
  return async (changes, question) => {
    if (question && !(await ask(question))) return false;
    try {
      await records.save(changes);
    } catch (error) {
      toastError(error);
      return false;
    }
    toastSaved(changes.every((change) => change.remove) ? 'Done' : 'Saved');
    return true;
  };
};
