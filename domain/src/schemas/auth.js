import { z } from 'zod';
import { isEasyToGuess } from '../easySecrets.js';
import { because, email, optional, text } from './fields.js';

export const LONG_CODE_LENGTH = 16;

const SHORTEST_PASSWORD = 8;
const EITHER_CODE = new RegExp(`^(\\d{6}|[A-Z]{${LONG_CODE_LENGTH}})$`);

export const newPassword = z
  .string()
  .min(SHORTEST_PASSWORD, { abort: true })
  .max(200, { abort: true })
  .refine(value => value.trim().length >= SHORTEST_PASSWORD, {
    ...because('auth.blankPassword', { minimum: SHORTEST_PASSWORD }),
    abort: true,
  })
  .refine(value => !isEasyToGuess(value), because('auth.easyPassword'));

export const knownSecret = z.string().min(1).max(200);

const code = z
  .string()
  .toUpperCase()
  .overwrite(value => value.replace(/[\s-]/g, ''))
  .refine(value => EITHER_CODE.test(value), because('auth.codeFormat'));

export const codeRequestSchema = z.object({
  email,
  deviceKey: optional(z.string().min(32).max(64)),
});

const sessionRequest = codeRequestSchema.extend({
  deviceName: optional(text(80)),
  timeZone: optional(text(64)),
  withAccount: z.boolean().optional(),
});

export const passwordSignInSchema = sessionRequest.extend({ password: knownSecret });

export const codeSignInSchema = sessionRequest.extend({ code });

export const signInSchema = sessionRequest
  .extend({ password: knownSecret.optional(), code: code.optional() })
  .refine(
    body => Boolean(body.password) !== Boolean(body.code),
    because('auth.passwordOrCode', {}, 'password'),
  );

export const passwordResetSchema = codeSignInSchema.extend({ password: newPassword });

export const signUpSchema = z.object({ fullName: text(120), password: newPassword });
