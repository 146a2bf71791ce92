import { StyleSheet } from 'react-native';
import { parseOrRefuse } from '../../../../core/rules/refusal.js';
import { REQUESTS } from '../../../../core/rules/requests.js';
import { SESSION_ENDINGS } from '../../../../core/rules/signIn.js';
import { countOf } from '../../../../core/rules/text.js';
import AuthHeading from '../../components/auth/AuthHeading';
import ActionButton from '../../components/common/ActionButton';
import FormPage from '../../components/common/FormPage';
import Notice from '../../components/common/Notice';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';

const SignInScreen = ({ navigation }) => {
  const { account, ended, waiting, setLanding } = useSession();
  const form = useEntryForm({ email: ended?.email ?? '', password: '' });

  const handleSignIn = form.submit((values) => {
    setLanding(null);
    return account.signIn(values);
  });

  const sendCode = (landing) =>
    form.submit(async (values) => {
      const { email } = parseOrRefuse(REQUESTS.address, values);
      const sent = await account.sendCode(email);
      setLanding(landing);
      navigation.navigate('EnterCode', { email, sent });
    });

  return (
    <FormPage form={form} guarded={false} centred>
      <AuthHeading title="Sign in" message="Your desk works offline once you are in." />
      {ended && <Notice title={SESSION_ENDINGS[ended.code]} />}
      {waiting.map(({ email, count }, index) => (
        <Notice
          key={index}
          tone="waiting"
          title={`${countOf(count, 'unsent change')} waiting for ${email}`}
          message="Safe on this phone, and sent when that address signs in."
        />
      ))}
      <TextField
        name="email"
        kind="email"
        label="Email"
        icon="email-outline"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.fields.setFocus('password')}
      />
      <TextField
        name="password"
        kind="password"
        label="Password"
        icon="lock-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={handleSignIn}
      />
      <ActionButton
        variant="link"
        title="Forgot password?"
        style={styles.forgot}
        onPress={sendCode('newPassword')}
      />
      <SubmitButton form={form} title="Sign in" onPress={handleSignIn} />
      <ActionButton
        variant="outline"
        title={ended?.email ? 'Email me a code' : 'New here? Email me a code'}
        onPress={sendCode(null)}
      />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -10 },
});

export default SignInScreen;
