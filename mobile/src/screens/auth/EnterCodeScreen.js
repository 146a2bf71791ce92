import { useState } from 'react';
import AuthHeading from '../../components/auth/AuthHeading';
import { CodeField, ResendButton } from '../../components/auth/CodeFields';
import ActionButton from '../../components/common/ActionButton';
import FormPage from '../../components/common/FormPage';
import SubmitButton from '../../components/common/SubmitButton';
import { useSession } from '../../context/SessionContext';
import { useEntryForm } from '../../context/useEntryForm';

const EnterCodeScreen = ({ navigation, route: { params } }) => {
  const { email } = params;
  const { account } = useSession();
  const [sent, setSent] = useState(params.sent);
  const form = useEntryForm({ code: '' });

  const handleContinue = form.submit(({ code }) => account.redeemCode({ email, code }));
  const handleResend = form.submit(async () => {
    setSent(await account.sendCode(email));
    form.set('code', '');
  });

  return (
    <FormPage form={form} guarded={false} centred>
      <AuthHeading
        title="Enter your code"
        message={`It went to ${email}, with a link that works too.`}
      />
      <CodeField sent={sent} onSubmit={handleContinue} />
      <SubmitButton form={form} title="Continue" onPress={handleContinue} />
      <ResendButton key={sent.at} sent={sent} onPress={handleResend} />
      <ActionButton variant="link" title="Use another address" onPress={navigation.goBack} />
    </FormPage>
  );
};

export default EnterCodeScreen;
