import { MINUTE_MS } from '@ambervial/domain/time';
import { queryRows, sql } from '../../src/db/query.js';
import { createClient } from './client.js';
import { testServer } from './testServer.js';

let addressCount = 0;

/** An address for the proxy's header, from the range that is kept for examples. */
export const newAddress = () => `2001:db8:${(addressCount += 1)}::1`;

const codeNeverMailed = () =>
  ['000000', '000001'].find(code =>
    testServer.mailbox.messages.every(({ text }) => !text.includes(code)),
  );

/** Someone at the sign-in screen with `email` typed in. Every call gives `{status, body}`. */
export const visitorAs = (email, { address = newAddress(), deviceKey } = {}) => {
  const client = createClient({ headers: { 'X-Forwarded-For': address } });
  const post = (path, body) => client.attempt.post(path, { email, deviceKey, ...body });
  const signIn = secret => post('/auth/sign-in', secret);

  return {
    address,
    signIn,
    askForCode: () => post('/auth/codes'),
    resetPassword: body => post('/auth/password-resets', body),
    tryWrongPassword: () => signIn({ password: 'not the password' }),
    tryWrongCode: () => signIn({ code: codeNeverMailed() }),
  };
};

/** Repeats a call until it answers 429, and gives how many went through. */
export const untilHeldBack = async call => {
  for (let count = 0; count < 150; count += 1) {
    if ((await call()).status === 429) {
      return count;
    }
  }
  return Infinity;
};

export const repeat = async (times, call) => {
  const results = [];
  while (results.length < times) {
    results.push(await call());
  }
  return results;
};

/** Ages every count of tries and every sign-in code. */
export const letMinutesPass = async minutes => {
  await queryRows(sql`UPDATE attempts SET expire = expire - ${minutes * MINUTE_MS}`);
  await queryRows(
    sql`UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => ${minutes})`,
  );
};
