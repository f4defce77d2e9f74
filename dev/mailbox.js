import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const asError = reply =>
  reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/**
 * A real SMTP server on loopback that keeps what it receives, newest first, and delivers nothing.
 * `refusals` maps a recipient to the reply that turns it down, such as '550 No such user'.
 */
export const startMailbox = async (onMail, smtpOptions) => {
  const messages = [];
  const refusals = new Map();
  const keep = async stream => {
    const { to, subject, text } = await PostalMime.parse(await buffer(stream));
    messages.unshift({ to: to[0].address, subject, text });
    onMail?.(messages[0]);
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, done) => done(asError(refusals.get(address))),
    onData: (stream, session, done) => keep(stream).then(() => done(), done),
    ...smtpOptions,
  });
  // A sender that dies in mid-message is its own problem.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}?requireTLS=false`,
    messages,
    refusals,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
};
