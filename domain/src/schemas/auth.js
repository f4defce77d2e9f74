import { z } from 'zod';
import { because, email, optional, text } from './fields.js';

export const newPassword = z.string().min(8).max(200);
export const knownSecret = z.string().min(1).max(200);

const code = z
  .string()
  .trim()
  .refine(value => /^\d{6}$/.test(value), because('auth.codeFormat'));

export const codeRequestSchema = z.object({ email });

const sessionRequest = codeRequestSchema.extend({
  deviceName: optional(text(80)),
  timeZone: optional(text(64)),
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
