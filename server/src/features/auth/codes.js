import { createHmac, randomInt } from 'node:crypto';
import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { queryRow, sql } from '../../db/query.js';
import { sendMail } from '../../mail.js';
import { attemptCounter } from './attempts.js';

const CODE_MINUTES = 10;

const codesSent = attemptCounter({
  name: 'code',
  limit: LIMITS.codesPerHour,
  minutes: 60,
  message: 'auth.tooManyCodes',
});

// A plain hash of six digits could be reversed by trying them all.
const keyedHash = (config, ...parts) =>
  createHmac('sha256', config.secretKey).update(parts.join('\n')).digest();

/** Mails a new code, which replaces any earlier one. It never looks at whether the email has an account. */
export const sendCode = async (config, { email, language }) => {
  await codesSent.count(email);
  const code = String(randomInt(1000000)).padStart(6, '0');
  const emailHash = keyedHash(config, email);
  const codeHash = keyedHash(config, email, code);
  await queryRow(sql`
    INSERT INTO sign_in_codes (email_hash, code_hash, tries_left, expires_at)
    VALUES (${emailHash}, ${codeHash}, ${LIMITS.wrongSecrets}, now() + make_interval(mins => ${CODE_MINUTES}))
    ON CONFLICT (email_hash) DO UPDATE
    SET code_hash = excluded.code_hash, tries_left = excluded.tries_left, expires_at = excluded.expires_at`);
  await sendMail({
    to: email,
    language,
    template: 'auth.codeMail',
    values: { code, minutes: CODE_MINUTES },
  }).catch(async error => {
    // A code that nobody got or guessed at does not count, or an outage would lock the person out for an hour.
    const withdrawn = await queryRow(sql`
      DELETE FROM sign_in_codes WHERE email_hash = ${emailHash} AND code_hash = ${codeHash} RETURNING tries_left`);
    if (withdrawn?.triesLeft === LIMITS.wrongSecrets) {
      await codesSent.takeBack(email);
    }
    throw error;
  });
  return { expiresInMinutes: CODE_MINUTES };
};

/** Uses a code up, or spends one of its tries and refuses. */
export const redeemCode = async (config, { email, code }) => {
  const given = keyedHash(config, email, code);
  const attempt = await queryRow(sql`
    UPDATE sign_in_codes SET tries_left = CASE WHEN code_hash = ${given} THEN 0 ELSE tries_left - 1 END
    WHERE email_hash = ${keyedHash(config, email)} AND tries_left > 0 AND expires_at > now()
    RETURNING code_hash = ${given} AS is_right`);
  if (!attempt?.isRight) {
    throw new Refusal('auth.wrongCode', {}, { field: 'code' });
  }
};
