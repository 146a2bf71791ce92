import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { ask } from '../../utils/dialogs';
import { useUnloadGuard } from './useUnloadGuard';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  danger: true,
};

/** Asks before a changed form is left. */
const LeaveGuard = ({ form }) => {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.fields.control });
  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (form.isFinished() || (await ask(QUESTION))) navigation.dispatch(data.action);
  });
  return null;
};

export default LeaveGuard;
