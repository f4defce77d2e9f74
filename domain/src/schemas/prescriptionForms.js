import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { scheduleOfTiming, USUAL_TIMINGS } from '../prescriptions/usualDirections.js';
import { hasSteps } from '../regimens/amounts.js';
import { because, id, optional, quantity, wholeNumber } from './fields.js';
import {
  directionsFields,
  paperFields,
  prescriptionCancellationSchema,
  prescriptionItemSchema,
  withOrderedDates,
} from './prescriptions.js';
import { regimenInForm, regimenSchema } from './regimens.js';

const { directions } = directionsFields;

const shownIn = ({ timing, ...values }) =>
  timing === 'words'
    ? { timing, directions: values.directions }
    : regimenInForm({ ...values, ...(timing !== 'other' && scheduleOfTiming(timing)), timing });

/** Reads the directions editor as `{regimen, courseDays, directions}`. */
export const directionsFormSchema = z.preprocess(
  shownIn,
  z
    .discriminatedUnion('timing', [
      z
        .object({ timing: z.literal('words'), directions })
        .refine(values => values.directions, because('dispensing.needsTiming', {}, 'directions')),
      regimenSchema({
        timing: z.enum([...USUAL_TIMINGS, 'other']),
        courseDays: optional(wholeNumber(1, LIMITS.daysSupply)),
        directions,
      }),
    ])
    .transform(({ timing, courseDays, directions: words, ...regimen }) => ({
      regimen: timing === 'words' ? null : regimen,
      courseDays: hasSteps(regimen) ? null : courseDays,
      directions: words,
    })),
);

/** An item as a pharmacist enters it, beside any other `fields`. Its label must have something to say. */
export const itemFormSchema = (fields = {}) =>
  prescriptionItemSchema
    .extend(fields)
    .refine(
      item => item.regimen || item.directions,
      because('validation.required', {}, 'directions'),
    )
    .refine(
      item => !item.isCourse || item.daysSupply,
      because('validation.required', {}, 'daysSupply'),
    );

export const correctionFormSchema = withOrderedDates(
  z.object({
    ...paperFields,
    lines: z.array(z.object({ item: itemFormSchema() })),
    ...prescriptionCancellationSchema.shape,
  }),
);

/** The Dispense form. Its `paper` counts only while a line is of a new prescription. */
export const dispensingFormSchema = z.preprocess(
  values => (values.lines.some(line => line.item) ? values : { ...values, paper: null }),
  z.looseObject({
    paper: withOrderedDates(z.object({ id, ...paperFields })).nullable(),
    lines: z.array(
      z.looseObject({ item: itemFormSchema().optional(), askedUnits: optional(quantity) }),
    ),
  }),
);
