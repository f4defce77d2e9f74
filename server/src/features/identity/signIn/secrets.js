import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ambervial/domain/limits';
import { MINUTE_MS } from '@ambervial/domain/time';
import { hash, verify } from '@node-rs/argon2';
import { fairQueue } from '../../../fairQueue.js';
import { sourceCounter } from './sourceCounter.js';

const DAILY = { minutes: 24 * 60, message: 'auth.tooManyTriesToday' };

const wrongTries = sourceCounter([
  { name: 'secret-day', limit: LIMITS.wrongSecretsPerDay, ...DAILY },
  { name: 'secret', limit: LIMITS.wrongSecrets, minutes: 15, message: 'auth.tooManyTries' },
  { name: 'secret-group', limit: LIMITS.groupWrongSecretsPerDay, wholeGroup: true, ...DAILY },
]);

// A try is counted before it is checked, so a source's tries take turns, or several right ones at once would hit the limit.
const inTurn = fairQueue({ atOnce: Infinity, waitMs: MINUTE_MS });

/** Argon2id, the library's default. Keyboards encode accents differently, hence the normal form. */
export const hashSecret = secret => hash(secret.normalize());

// Checked where there is no account or no try left, so that the time taken tells nothing.
const decoyHash = hashSecret(randomUUID());

const matches = ({ name, storedHash }, secret, source, options) => {
  // The hash is part of the subject, so a new password or PIN starts with no wrong tries.
  const subject = `${name} ${storedHash ?? ''}`;
  const check = async ({ isAllowed }) =>
    verify(isAllowed && storedHash ? storedHash : await decoyHash, secret.normalize());

  return inTurn(JSON.stringify([name, source.id]), () =>
    wrongTries.guess(subject, source, check, options),
  );
};

// These two hold a source back after too many wrong tries. Call them before a transaction opens.
export const isPasswordOf = ({ email, passwordHash }, password, source, options) =>
  matches({ name: `password of ${email}`, storedHash: passwordHash }, password, source, options);

export const isPinOf = ({ id, pinHash }, pin, source) =>
  matches({ name: `PIN of ${id}`, storedHash: pinHash }, pin, source);
