import { z } from 'zod';
import { isEasyToGuess } from '../easySecrets.js';
import { LANGUAGES } from '../languages.js';
import { knownSecret, newPassword } from './auth.js';
import { because, id, optional, phone, plainDate, text, timeZone } from './fields.js';

export const SEXES = ['female', 'male', 'other'];
export const GLUCOSE_UNITS = ['mmol/L', 'mg/dL'];
export const ACR_UNITS = ['mg/g', 'mg/mmol'];

export const profileChangesSchema = z
  .object({
    fullName: text(120),
    dob: optional(plainDate),
    sex: optional(z.enum(SEXES)),
    phone: optional(phone),
    allergies: optional(text(1000)),
    language: z.enum(LANGUAGES),
    units: z.literal('metric'),
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    acrUnit: z.enum(ACR_UNITS),
    timeZone,
    homeBranchId: optional(id),
    healthConnectOn: z.boolean(),
  })
  .partial();

const knownPin = z
  .string()
  .refine(value => /^\d{4,8}$/.test(value), { ...because('account.pinFormat'), abort: true });

const newPin = knownPin.refine(value => !isEasyToGuess(value), because('auth.easyPin'));

export const passwordCheckSchema = z.object({ password: knownSecret });

export const passwordChangeSchema = passwordCheckSchema.extend({ newPassword });

export const pinChangeSchema = passwordCheckSchema.extend({ pin: newPin });

export const unlockSchema = passwordCheckSchema
  .extend({ pin: knownPin })
  .partial()
  .refine(body => Object.keys(body).length === 1, because('account.pinOrPassword'));
