import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { id, optional, phone, plainDate, text, timeZone } from './fields.js';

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
