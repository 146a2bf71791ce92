import { addressOfLink } from '../../../../core/rules/signIn.js';
import AuthHeading from '../../components/auth/AuthHeading';
import ActionButton from '../../components/common/ActionButton';
import FormPage from '../../components/common/FormPage';
import Notice from '../../components/common/Notice';
import SubmitButton from '../../components/common/SubmitButton';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';
import { openInApp } from '../../services/signInLink';

/** Mail scanners open links, so nothing is used up until the user taps. */
const SignInLinkScreen = ({ token, onDone }) => {
  const { account, session } = useSession();
  const form = useEntryForm({});
  const email = addressOfLink(token);
  const current = session?.user.email;

  const handleSignIn = form.submit(async () => {
    await account.redeemLink(token);
    onDone();
  });

  return (
    <FormPage form={form} guarded={false} centred>
      {email ? (
        <>
          <AuthHeading title="Sign in with this link" message={`It was sent to ${email}.`} />
          {current && current !== email && (
            <Notice
              tone="waiting"
              title={`This signs out ${current}`}
              message="Their unsent changes stay on this phone until they are back."
            />
          )}
          <SubmitButton form={form} title={`Sign in as ${email}`} onPress={handleSignIn} />
          {openInApp && (
            <ActionButton
              variant="outline"
              title="Open in the phone app"
              onPress={() => openInApp(token)}
            />
          )}
        </>
      ) : (
        <AuthHeading
          title="This link is incomplete"
          message="Open it again from the email, or type the code instead."
        />
      )}
      <ActionButton variant="link" title="Not now" onPress={onDone} />
    </FormPage>
  );
};

export default SignInLinkScreen;
