import AuthHeading from '../../components/auth/AuthHeading';
import PasswordForm from '../../components/auth/PasswordForm';
import ActionButton from '../../components/common/ActionButton';
import { useSession } from '../../context/SessionContext';

/** Follows the code when the password was forgotten. */
const NewPasswordScreen = () => {
  const { session, setLanding } = useSession();
  const handleDone = () => setLanding(null);
  return (
    <PasswordForm
      centred
      header={
        <AuthHeading
          title="Choose a new password"
          message={`You are signed in as ${session.user.email}.`}
        />
      }
      footer={<ActionButton variant="link" title="Not now" onPress={handleDone} />}
      onDone={handleDone}
    />
  );
};

export default NewPasswordScreen;
