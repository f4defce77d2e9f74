import { z } from 'zod';
import { because } from './fields.js';

export const LINK_CODE_DIGITS = 9;

const linkCode = z
  .string()
  .overwrite(typed => typed.replace(/[\s.-]/g, ''))
  .refine(
    code => /^\d+$/.test(code) && code.length === LINK_CODE_DIGITS,
    because('patients.notALinkCode'),
  );

/** With `onlyIfAlike`, an account whose name or birth date differs from the record's is refused. */
export const patientLinkSchema = z.object({ code: linkCode, onlyIfAlike: z.boolean().optional() });
