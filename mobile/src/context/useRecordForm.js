import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { draftOf } from '../services/planAction';
import { toastSaved } from '../utils/toasts';
import { useDesk, whileLeaving } from './RecordsContext';
import { useSession } from './SessionContext';
import { useEntryForm } from './useEntryForm';

const TOAST_DELAY_MS = 100;

/**
 * The form of one record: `id` if it exists, or a new one. The new id is made as the form opens, so
 * that a double tap cannot make two records.
 */
export const useRecordForm = (view, table, givenId, startingValues) => {
  const navigation = useNavigation();
  const { newId } = useSession();
  const { records } = useDesk();
  const [{ id, before }] = useState(() => ({
    id: givenId ?? newId(),
    before: givenId && draftOf(view, table, givenId, Object.keys(startingValues())),
  }));
  const form = useEntryForm(startingValues(before));

  /** Saves these changes as one action, then leaves the form. */
  const commit = async (changes, leave = navigation.goBack) => {
    await whileLeaving(navigation, () => records.save(changes));
    form.finish();
    leave();
    // After the next screen, which is what the user is waiting for.
    setTimeout(toastSaved, TOAST_DELAY_MS);
  };

  return { form, id, before, commit, changeOf: (values) => ({ table, id, values, before }) };
};
