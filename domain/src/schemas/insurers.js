import { z } from 'zod';
import { ANSWERS, leavesRest, RESTS } from '../insurance/claims.js';
import { LIMITS } from '../limits.js';
import {
  amount,
  because,
  branchChoice,
  dateRange,
  email,
  id,
  optional,
  pageQuery,
  percent,
  phone,
  plainDate,
  text,
  wholeNumber,
} from './fields.js';
import { payOutSchema, seenAmount } from './finance.js';
import { seenVersionSchema } from './versions.js';

const LAST_NUMBER = 2 ** 31 - 1;

const aboveZero = schema =>
  schema.refine(value => Number(value) > 0, because('validation.moreThan', { minimum: 0 }));

export const insurerSchema = z.object({
  name: text(120),
  providerNo: optional(text(60)),
  phone: optional(phone),
  email: optional(email),
  address: optional(text(300)),
});

export const newInsurerSchema = insurerSchema.extend({ id });

export const insurerChangesSchema = insurerSchema.extend({ archived: z.boolean() }).partial();

export const insurerQuerySchema = z.object({ name: optional(insurerSchema.shape.name) });

export const insurerPaymentSchema = payOutSchema.extend({
  insurerId: id,
  reference: optional(text(60)),
  expectedBalance: seenAmount,
});

const membership = z.object({ insurerId: id, memberNo: text(60), endsOn: optional(plainDate) });

export const coverSchema = membership
  .extend({
    percent: optional(aboveZero(percent)),
    copay: optional(amount),
    ...seenVersionSchema.shape,
  })
  .refine(
    cover => Boolean(cover.percent) !== Boolean(cover.copay),
    because('insurers.percentOrCopay', {}, 'percent'),
  );

/** The form asks for one figure, and `terms` says which. */
export const coverFormSchema = z.discriminatedUnion('terms', [
  membership.extend({ terms: z.literal('percent'), percent: aboveZero(percent) }),
  membership.extend({ terms: z.literal('copay'), copay: amount }),
]);

export const insurerMoveSchema = z.object({
  id,
  fromInsurerId: id,
  insurerId: id,
  memberNo: optional(membership.shape.memberNo),
});

export const unclaimedQuerySchema = branchChoice.extend({ insurerId: id, ...dateRange.shape });

export const claimSchema = unclaimedQuerySchema.extend({ id });

export const claimsQuerySchema = pageQuery.extend({
  insurerId: optional(id),
  number: optional(wholeNumber(1, LAST_NUMBER)),
});

export const claimQuerySchema = z.object({
  format: z.enum(['json', 'csv', 'pdf']).default('json'),
});

const answerWith = fields => {
  const unpaid = { rest: z.enum(RESTS), reason: optional(text(200)) };
  return z.discriminatedUnion(
    'outcome',
    // 'waiting' takes an answer back, and 'removed' also frees the sale for another claim.
    [...ANSWERS, 'waiting', 'removed'].map(outcome =>
      z.object({
        ...fields,
        outcome: z.literal(outcome),
        ...(outcome === 'short' && { paid: aboveZero(amount) }),
        ...(leavesRest(outcome) && unpaid),
      }),
    ),
  );
};

export const answerFormSchema = answerWith({});

export const answersSchema = z.object({
  id,
  answers: z
    .array(answerWith({ saleId: id, ...seenVersionSchema.shape }))
    .min(1)
    .max(LIMITS.claimSales)
    .refine(
      answers => new Set(answers.map(answer => answer.saleId)).size === answers.length,
      because('insurers.answeredTwice'),
    ),
});
