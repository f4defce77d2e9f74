import { Unavailable } from '@ambervial/domain/errors';
import { createTransport } from 'nodemailer';
import { log } from './log.js';
import { translatorFor } from './translate.js';

// Shorter than the app's own timeout, so that the person hears the real cause.
const SMTP_TIMEOUT_MS = 6000;

const NO_SUCH_MAILBOX = [501, 550, 551, 553, 556];

// Mail servers give the same replies when they turn us down, which the operator can mend.
const BLAMES_THE_SENDER = /\b5\.7\.\d|\b5\.4\.5\b|sender|authenticat|relay(?! recipient)/i;

let transport;

export const connectMail = ({ url, from }) => {
  const address = new URL(url);
  const defaults = {
    requireTLS: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  address.search = new URLSearchParams({
    ...defaults,
    ...Object.fromEntries(address.searchParams),
  });
  transport = createTransport(address.href, { from });
};

const refusesRecipient = ({ command, responseCode, response }, recipient) =>
  command === 'RCPT TO' &&
  NO_SUCH_MAILBOX.includes(responseCode) &&
  !BLAMES_THE_SENDER.test(response.replaceAll(recipient, ''));

/**
 * Sends plain text. `template` is a key in domain/messages that has a `subject` and a `body`.
 * It throws only what is worth trying again: an address that is turned down for good gives `isRefused`.
 */
export const sendMail = async ({ to, language, template, values }) => {
  const t = translatorFor(language);
  try {
    await transport.sendMail({
      // As text, it would be read as a list of addresses.
      to: { address: to },
      subject: t(`${template}.subject`, values),
      text: t(`${template}.body`, values),
    });
    return { isRefused: false };
  } catch (error) {
    const isRefused = refusesRecipient(error, to);
    log.warn({ error, smtpReply: error.responseCode, isRefused }, 'mail not sent');
    if (isRefused) {
      return { isRefused };
    }
    throw new Unavailable('errors.mailDown');
  }
};
