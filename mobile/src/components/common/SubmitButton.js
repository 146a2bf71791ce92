import { useFormState } from 'react-hook-form';
import { colors } from '../../utils/theme';
import AppText from './AppText';
import CommitButton from './CommitButton';
import Notice from './Notice';

// The field at fault may have scrolled out of sight.
const FieldsAtFault = ({ control }) =>
  Object.keys(useFormState({ control }).errors).length > 0 && (
    <AppText variant="caption" color={colors.danger}>
      Check what is marked above.
    </AppText>
  );

/** A form's main button, under whatever stopped its last action. */
const SubmitButton = ({ form: { problem, busy, fields }, ...button }) => (
  <>
    {problem?.inFields && <FieldsAtFault control={fields.control} />}
    {problem?.message ? <Notice tone="alert" title={problem.message} /> : null}
    <CommitButton busy={busy} {...button} />
  </>
);

export default SubmitButton;
