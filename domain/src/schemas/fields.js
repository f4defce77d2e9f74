import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { COST_PLACES } from '../money.js';
import { twoReadingsOf } from '../numbers/typedNumbers.js';
import { isTimeZone } from '../time.js';

// Each field reads what a person types as well as what JSON carries, so a form and its route share one schema.

/** Options for `refine` that name a message in domain/messages, and the field to show it at. */
export const because = (code, values, field) => ({
  params: { code, values },
  ...(field && { path: [field] }),
});

const TYPED_DECIMAL = /^-?(\d{1,15}([.,]\d{0,20})?|[.,]\d{1,20})$/;
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const isBlank = value => typeof value === 'string' && value.trim() === '';
const isTypedDecimal = value =>
  ['string', 'number'].includes(typeof value) && TYPED_DECIMAL.test(String(value).trim());

/** Reads "38,5" and ".25", and hands them to `convert` as a Big. "1,200" could be either, so it is refused. */
const readDecimal = convert => (input, context) => {
  if (!isTypedDecimal(input)) {
    return input;
  }
  const typed = String(input).trim();
  const readings = typed.includes(',') && twoReadingsOf(typed);
  if (readings) {
    context.issues.push({ code: 'custom', input, ...because('validation.twoReadings', readings) });
  }
  return convert(Big(typed.replace(',', '.')));
};

/** A field that may be left out. Cleared or null, it gives null. */
export const optional = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable()).optional();

export const id = z.guid().toLowerCase();

export const text = (maxLength = 200) =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), because('validation.text'));

/** Wraps a number schema so that it also reads text. */
export const typedNumber = schema =>
  z.preprocess(
    readDecimal(value => value.toNumber()),
    schema,
  );

export const number = (min, max) => typedNumber(z.number().min(min).max(max));

export const wholeNumber = (min, max) => typedNumber(z.number().int().min(min).max(max));

export const quantity = wholeNumber(1, LIMITS.quantity);

/** An exact decimal of zero or more, as text. `exactMoney` then holds it to a currency's places. */
export const amount = z.preprocess(
  readDecimal(value => value.toFixed()),
  z
    .string()
    .refine(value => /^\d{1,12}(\.\d+)?$/.test(value), {
      ...because('validation.amount'),
      abort: true,
    })
    .refine(
      value => Big(value).round(COST_PLACES).eq(value),
      because('validation.places', { places: COST_PLACES }),
    ),
);

export const percent = amount.refine(
  value => Big(value).lte(100),
  because('validation.atMost', { maximum: 100 }),
);

const isInOurEra = value => value >= '1900' && value < '2200';

export const plainDate = z.iso.date({ abort: true }).refine(isInOurEra, because('validation.date'));

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInOurEra, because('validation.date'))
  .transform(value => new Date(value).toISOString());

export const clockTime = z.iso.time({ precision: -1 });

export const timeZone = text(64).refine(isTimeZone, because('validation.timeZone'));

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const phone = text(32).refine(
  value => /^\+?[\d\s().-]{5,}$/.test(value),
  because('validation.phone'),
);

export const latitude = number(-90, 90);
export const longitude = number(-180, 180);

/** A boolean that may come from a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  limit: wholeNumber(1, LIMITS.pageSize).default(30),
  cursor: optional(text(2000)),
});

export const searchQuery = pageQuery.extend({ q: optional(text()) });

/** Staff who reach only one branch may leave it out. */
export const branchChoice = z.object({ branchId: optional(id) });

export const branchPageQuery = pageQuery.extend(branchChoice.shape);

export const dateRange = z.object({ from: optional(plainDate), to: optional(plainDate) });

/** For a route that can also answer with a file: 'csv' or 'pdf'. */
export const formatQuery = fileType =>
  z.object({ format: z.enum(['json', fileType]).default('json') });
