import { useState } from 'react';
import { parseOrRefuse } from '../../../../core/rules/refusal.js';
import { REQUESTS } from '../../../../core/rules/requests.js';
import { SIGN_IN } from '../../../../core/rules/signIn.js';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';
import { toastSaved } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import FormPage from '../common/FormPage';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import { CodeField, ResendButton } from './CodeFields';

/** Sets a password, on the strength of the current one or of an emailed code. */
const PasswordForm = ({ askCurrent, header, footer, onDone, ...page }) => {
  const { account, session } = useSession();
  const { email } = session.user;
  const form = useEntryForm({ current_password: '', code: '', password: '' });
  // How the user shows that it is them: 'current', 'code', or 'fresh' just after using a code.
  const [proof, setProof] = useState(askCurrent ? 'current' : 'fresh');
  const [sent, setSent] = useState(null);

  const sendCode = async () => {
    setSent(await account.sendCode(email));
    form.set('code', '');
    setProof('code');
  };

  const handleSet = form.submit(async ({ current_password, code, password }) => {
    const request = parseOrRefuse(
      REQUESTS.password,
      proof === 'current' ? { password, current_password } : { password },
    );
    if (proof === 'code') {
      await account.redeemCode({ email, code });
      setProof('fresh');
    }
    try {
      await account.setPassword(request);
    } catch (error) {
      if (error.code === 'proof_needed') return sendCode();
      throw error;
    }
    form.finish();
    toastSaved();
    return onDone();
  });

  return (
    <FormPage form={form} guarded={false} {...page}>
      {header}
      {proof === 'current' && (
        <>
          <TextField
            name="current_password"
            kind="password"
            label="Current password"
            autoComplete="current-password"
          />
          <ActionButton
            variant="link"
            title="Forgot it? Email me a code"
            onPress={form.submit(sendCode)}
          />
        </>
      )}
      {proof === 'code' && (
        <>
          <AppText>{`To confirm that it is you, enter the code sent to ${email}.`}</AppText>
          <CodeField sent={sent} />
        </>
      )}
      <TextField
        name="password"
        kind="password"
        label="New password"
        hint={`At least ${SIGN_IN.shortestPassword} characters. Your other devices will be signed out.`}
        autoComplete="new-password"
        onSubmitEditing={handleSet}
      />
      <SubmitButton form={form} title="Set password" onPress={handleSet} />
      {proof === 'code' && (
        <ResendButton key={sent.at} sent={sent} onPress={form.submit(sendCode)} />
      )}
      {footer}
    </FormPage>
  );
};

export default PasswordForm;
