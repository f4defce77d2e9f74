import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ambervial/domain/limits';
import { hash, verify } from '@node-rs/argon2';
import AsyncLock from 'async-lock';
import { attemptCounter } from './attempts.js';

const wrongTries = attemptCounter({
  name: 'secret',
  limit: LIMITS.wrongSecrets,
  minutes: 15,
  message: 'auth.tooManyTries',
});

// A try is counted before it is checked, so tries take turns, or several right ones at once would hit the limit.
const turns = new AsyncLock();

/** Argon2id, the library's default. Keyboards encode accents differently, hence the normal form. */
export const hashSecret = secret => hash(secret.normalize());

// Checked where there is no account, so that the time taken tells nothing.
const decoyHash = hashSecret(randomUUID());

const matches = (subject, storedHash, secret) =>
  turns.acquire(subject, async () => {
    await wrongTries.count(subject);
    const isRight = await verify(storedHash ?? (await decoyHash), secret.normalize());
    if (isRight) {
      await wrongTries.forget(subject);
    }
    return isRight;
  });

// These two back off after too many wrong tries. Call them before a transaction opens.
export const isPasswordOf = (profile, password) =>
  matches(`password:${profile.email}`, profile.passwordHash, password);
export const isPinOf = (profile, pin) => matches(`pin:${profile.id}`, profile.pinHash, pin);

export const forgetWrongPasswords = email => wrongTries.forget(`password:${email}`);
export const forgetWrongPins = profileId => wrongTries.forget(`pin:${profileId}`);
