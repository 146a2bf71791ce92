import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export const startMailbox = async (t) => {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) =>
      simpleParser(stream).then((message) => {
        messages.push({
          ...message,
          recipients: session.envelope.rcptTo.map(({ address }) => address),
        });
        done();
      }, done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise((resolve) => smtp.close(resolve));
  t.after(close);
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    read: () => messages.map((message) => message.text).join('\n'),
    close,
  };
};
