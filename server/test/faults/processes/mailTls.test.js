import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startMailbox } from '../../../../dev/mailbox.js';
import { connectMail } from '../../../src/mail.js';
import { makeCertificate } from '../../support/certificate.js';
import { assertRefused, createClient } from '../../support/client.js';
import { withServer } from '../../support/withServer.js';
import { startProcess } from './startProcess.js';

withServer();

const login = { username: 'mailer@example.test', password: `p@ss/:#?${randomUUID()}` };

/** A mail server that asks for a login. `logins` holds each one that it was given. */
const startMailServer = async (context, { validFor, ...options } = {}) => {
  const files = await makeCertificate(context, validFor);
  const logins = [];
  const mailbox = await startMailbox(undefined, {
    cert: await readFile(files.TLS_CERT_FILE),
    key: await readFile(files.TLS_KEY_FILE),
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth: ({ username, password }, { secure }, done) => {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
    ...options,
  });
  context.after(mailbox.stop);
  const credentials = Object.values(login).map(encodeURIComponent).join(':');

  return {
    url: `${options.secure ? 'smtps' : 'smtp'}://${credentials}@${new URL(mailbox.url).host}`,
    certificateFile: files.TLS_CERT_FILE,
    messages: mailbox.messages,
    logins,
  };
};

// Node reads the authorities that it trusts only when it starts.
const clientOfServerThatTrusts = async (context, { url, certificateFile }) => {
  const settings = { SMTP_URL: url, NODE_EXTRA_CA_CERTS: certificateFile };
  return (await startProcess(context, settings)).reach(createClient());
};

const clientOfServerThatUses = ({ url }) => {
  connectMail({ url, from: 'no-reply@ambervial.test' });
  return createClient();
};

const assertNothingIsSent = async (client, { logins, messages }) => {
  const asking = client.attempt.post('/auth/codes', { email: 'ada@example.test' });
  await assertRefused(asking, 503, 'errors.mailDown');
  assert.deepEqual({ logins, messages }, { logins: [], messages: [] });
};

for (const [way, secure] of [
  ['STARTTLS', false],
  ['TLS from the start', true],
]) {
  test(`with ${way}, the login and the code travel encrypted`, async context => {
    const smtp = await startMailServer(context, { secure });
    const client = await clientOfServerThatTrusts(context, smtp);
    const email = `${randomUUID()}@example.test`;
    await client.post('/auth/codes', { email });

    assert.deepEqual(smtp.logins, [{ ...login, secure: true }]);
    await client.post('/auth/sign-in', { email, code: smtp.messages[0].text.match(/\d{6}/)[0] });
  });

  test(`with ${way}, a certificate that nobody vouches for gets nothing`, async context => {
    const smtp = await startMailServer(context, { secure });
    await assertNothingIsSent(clientOfServerThatUses(smtp), smtp);
  });
}

test('a trusted certificate for another name gets nothing', async context => {
  const smtp = await startMailServer(context, { validFor: 'DNS:elsewhere.test' });
  await assertNothingIsSent(await clientOfServerThatTrusts(context, smtp), smtp);
});

test('a mail server that offers no STARTTLS gets nothing', async context => {
  const smtp = await startMailServer(context, { disabledCommands: ['STARTTLS'] });
  await assertNothingIsSent(clientOfServerThatUses(smtp), smtp);
});
