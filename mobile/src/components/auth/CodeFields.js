import { useEffect, useState } from 'react';
import { SIGN_IN } from '../../../../core/rules/signIn.js';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import TextField from '../common/TextField';

const RESEND_AFTER_MS = 30_000;

// Read from the clock, since timers pause while the user is away in their mail app.
const useSecondsUntil = (time) => {
  const [now, setNow] = useState(Date.now);
  const left = Math.ceil(Math.min(time - now, RESEND_AFTER_MS) / 1000);
  useEffect(() => {
    const timer = left > 0 && setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [left, now]);
  return left;
};

/** `sent` is the server's reply to the request for a code, with the time `at` which it came. */
export const CodeField = ({ sent, onSubmit }) => (
  <>
    {sent.delivery === 'terminal' && (
      <Notice
        title="The code is in the server’s terminal"
        message="This server sends no email. It prints each message where it was started."
      />
    )}
    <TextField
      name="code"
      kind="code"
      label="Sign-in code"
      hint={`${SIGN_IN.codeDigits} digits, good for ${SIGN_IN.codeLife / 60_000} minutes.`}
      icon="numeric"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  </>
);

export const ResendButton = ({ sent, onPress }) => {
  const seconds = useSecondsUntil(sent.at + RESEND_AFTER_MS);
  const title = seconds > 0 ? `Send a new code in ${seconds} s` : 'Send a new code';
  return <ActionButton variant="link" title={title} disabled={seconds > 0} onPress={onPress} />;
};
