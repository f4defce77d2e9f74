import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { placesOf } from '../money.js';
import { roundCash } from '../sales/cashRounding.js';
import { because, amount as enteredAmount, quantity, wholeNumber } from './fields.js';
import { approvalSchema, paymentsSchema, prescriptionRef, refundSchema } from './sales.js';

// The till's forms. Each holds a part of a sale to what the server will ask of the whole.

// Cash of more than this many times what is owed is a barcode scanned into the field.
const MOST_CASH_MULTIPLE = 10000;

const onceParsed = options => ({ ...options, when: ({ issues }) => issues.length === 0 });
const fits = (amount, currency) => Big(amount).round(placesOf(currency)).eq(amount);
const tooFine = currency =>
  onceParsed(
    because('validation.currencyPlaces', { currency, places: placesOf(currency) }, 'amount'),
  );

export const paymentFormSchema = (owed, currency, { cashRounding: coin, owedInCash = owed } = {}) =>
  paymentsSchema.element
    .refine(({ amount }) => fits(amount, currency), tooFine(currency))
    .refine(
      ({ method, amount }) => Big(amount).gt(0) || Big(method === 'cash' ? owedInCash : owed).eq(0),
      onceParsed(because('validation.moreThan', { minimum: 0 }, 'amount')),
    )
    .refine(
      ({ method, amount }) => method === 'cash' || Big(amount).lte(owed),
      onceParsed(because('sales.overpaid', {}, 'amount')),
    )
    .refine(
      ({ method, amount }) =>
        method !== 'cash' || Big(amount).gte(owedInCash) || roundCash(amount, coin).eq(amount),
      onceParsed(because('pricing.wholeCoins', { coin, currency }, 'amount')),
    )
    .refine(
      ({ amount }) => Big(owed).times(MOST_CASH_MULTIPLE).gte(amount),
      onceParsed(because('sales.unlikelyCash', {}, 'amount')),
    );

export const noPaymentSchema = z.object({});

export const discountFormSchema = (subtotal, currency) =>
  z
    .object({ isPercent: z.boolean(), amount: enteredAmount })
    .refine(({ isPercent, amount }) => isPercent || fits(amount, currency), tooFine(currency))
    .refine(
      ({ isPercent, amount }) => Big(amount).lte(isPercent ? 100 : subtotal),
      onceParsed(because('sales.discountTooLarge', {}, 'amount')),
    );

export const looseFormSchema = z.object({
  qty: wholeNumber(0, LIMITS.quantity),
  looseQty: quantity,
});

export const signOffFormSchema = ({ needsReference, needsPin }) =>
  z.object({
    ...(needsReference && { prescriptionRef }),
    ...(needsPin && { approval: approvalSchema }),
  });

export const refundFormSchema = refundSchema.omit({ id: true });

export const referenceUsesQuerySchema = z.object({ prescriptionRef });
