import { randomBytes } from 'node:crypto';
import { readConfig } from '../server/src/config.js';

/** The environment of a server on loopback that mails to the local mailbox. */
export const localSettings = (databaseUrl, mailbox) => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: randomBytes(32).toString('hex'),
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Ambervial <no-reply@ambervial.test>',
  HOST: '127.0.0.1',
  TRUST_PROXY: 'loopback',
  LOG_LEVEL: 'error',
});

export const localConfig = settings => ({ ...readConfig(settings), httpsOnly: false });
