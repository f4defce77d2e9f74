import { Unavailable } from '@ambervial/domain/errors';
import { createTransport } from 'nodemailer';
import { log } from './log.js';
import { translatorFor } from './translate.js';

// Shorter than the app's own timeout, so that the person hears the real cause.
const SMTP_TIMEOUT_MS = 6000;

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

/** Sends plain text. `template` is a key in domain/messages that has a `subject` and a `body`. */
export const sendMail = async ({ to, language, template, values }) => {
  const t = translatorFor(language);
  try {
    await transport.sendMail({
      // As text, it would be read as a list of addresses.
      to: { address: to },
      subject: t(`${template}.subject`, values),
      text: t(`${template}.body`, values),
    });
  } catch (error) {
    log.warn({ error }, 'mail not sent');
    throw new Unavailable('errors.mailDown');
  }
};
