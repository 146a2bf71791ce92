import ActionButton from './ActionButton';
import { useArmed } from './useArmed';

/** A button whose press cannot be taken back. */
const CommitButton = (props) => <ActionButton inert={!useArmed()} {...props} />;

export default CommitButton;
