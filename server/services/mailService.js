import nodemailer from 'nodemailer';
import { isLoopback } from '../../core/rules/addresses.js';
import { Refusal } from '../../core/rules/refusal.js';
import { SIGN_IN } from '../../core/rules/signIn.js';

const SMTP_TIMEOUT_MS = 10_000;

const transportFor = (url) =>
  nodemailer.createTransport({
    url,
    // The mail holds a way in, so it leaves this machine encrypted or not at all.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

export const createMailService = ({ settings, publicUrl, print, log }) => {
  const transport = settings.SMTP_URL && transportFor(settings.SMTP_URL);

  const send = async (to, subject, paragraphs) => {
    const text = paragraphs.join('\n\n');
    if (!transport) return print(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    const from = settings.MAIL_FROM ?? {
      name: 'Furnished Rentals',
      address: `no-reply@${new URL(publicUrl()).hostname.replace(/^[\d.]+$|^\[.*/, 'localhost')}`,
    };
    try {
      await transport.sendMail({ from, to, subject, text });
    } catch (err) {
      log.error({ err, smtpCode: err.responseCode }, 'mail was not sent; check SMTP_URL');
      throw new Refusal('unavailable', 'The email could not be sent. Try again in a moment.');
    }
  };

  return {
    delivery: transport ? 'mail' : 'terminal',

    sendSignIn: (email, { code, token }) =>
      send(email, 'Sign in to Furnished Rentals', [
        `Sign-in code for ${email}: ${code}`,
        `Or open this link:\n${publicUrl()}/link#token=${token}`,
        `Either works once, for ${SIGN_IN.codeLife / 60_000} minutes. Do not pass them on. ` +
          'If you did not ask to sign in, you can ignore this email.',
      ]),

    sendInvitation: (email, { organization, inviter }) =>
      send(email, `Join ${organization.name} on Furnished Rentals`, [
        `${inviter.email} has invited you to join ${organization.name}.`,
        `Open ${publicUrl()} or the phone app, and choose "Email me a code" with this address.`,
        `The invitation lasts ${SIGN_IN.invitationLife / 86_400_000} days.`,
      ]),
  };
};
