import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { testServer } from './testServer.js';
import { eventually } from './waiting.js';

const INVITE_CODE = /\b[A-Z]{8}\b/;

export const inviteCodeMailedTo = email =>
  eventually(
    () =>
      testServer.mailbox.messages
        .find(({ to, text }) => to === email && INVITE_CODE.test(text))
        ?.text.match(INVITE_CODE)[0],
  );

/** Runs the operator's command on the test database, and gives what it prints. */
export const runOperatorCommand = async (...words) => {
  const { stdout } = await promisify(execFile)(process.execPath, ['src/pharmacies.js', ...words], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: testServer.config.databaseUrl },
  });
  return stdout;
};
