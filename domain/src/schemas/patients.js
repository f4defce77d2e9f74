import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { SEXES } from './account.js';
import { creditLimitSchema } from './credit.js';
import { because, id, optional, phone, plainDate, text } from './fields.js';
import { seenVersionSchema } from './versions.js';

const MOST_ALLERGIES = 100;

const allergy = text(200);

/** Null is "not asked", and an empty list is "none known". */
const allergies = z.array(allergy).max(MOST_ALLERGIES).nullable();

export const patientDetailsSchema = z.object({
  fullName: text(120).refine(name => /^$|[\p{L}\d]/u.test(name), because('patients.notAName')),
  dob: optional(plainDate),
  sex: optional(z.enum(SEXES)),
  phone: optional(phone),
  address: optional(text(300)),
  language: optional(z.enum(LANGUAGES)),
});

export const patientNotesSchema = z.object({ notes: optional(text(4000)) });

export const patientSchema = patientDetailsSchema.extend({
  ...patientNotesSchema.shape,
  ...creditLimitSchema.shape,
  allergies: allergies.optional(),
});

export const newPatientSchema = patientSchema.extend({ id });

/** With `seenAllergies`, only the difference between those and `allergies` is applied. */
export const patientChangesSchema = patientSchema
  .extend({ ...seenVersionSchema.shape, seenAllergies: z.array(allergy).nullable() })
  .partial();

export const patientTwinQuerySchema = patientDetailsSchema.pick({
  fullName: true,
  dob: true,
  phone: true,
});

export const patientMergeSchema = z.object({ duplicateId: id });

export const ALLERGY_ANSWERS = ['some', 'none', 'notAsked'];

const listOfAnswer = ({ answer, allergies: typed }) =>
  ({ some: typed.split(/[\n;]/).filter(line => line.trim()), none: [], notAsked: null })[answer];

/** The form asks whether there are any, and takes them one on each line. */
export const allergyFormSchema = z
  .object({ answer: z.enum(ALLERGY_ANSWERS), allergies: z.string() })
  .refine(
    form => form.answer !== 'some' || listOfAnswer(form).length > 0,
    because('patients.nameAnAllergy', {}, 'allergies'),
  )
  .refine(
    form => allergies.safeParse(listOfAnswer(form)).success,
    because('patients.oneAllergyALine', {}, 'allergies'),
  )
  .transform(form => ({ allergies: listOfAnswer(form) }));
