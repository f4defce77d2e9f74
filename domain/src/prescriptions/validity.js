import { DateTime } from 'luxon';
import { addDays } from '../time.js';

/** The last day of a prescription that names none, by the pharmacy's settings. */
export const usualValidUntil = (issuedOn, products, settings) =>
  products.some(product => product.controlled)
    ? addDays(issuedOn, settings.controlledPrescriptionDays)
    : DateTime.fromISO(issuedOn, { zone: 'utc' })
        .plus({ months: settings.prescriptionMonths })
        .toISODate();
