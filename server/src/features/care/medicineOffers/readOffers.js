import { hash } from 'node:crypto';
import { countsIn, offersAmong } from '@ambervial/domain/refills/offers';
import { dateIn, DAY_MS } from '@ambervial/domain/time';
import { currentMedicines } from '../../health/medicines/readMedicines.js';
import { dispensedTo } from './queries.js';

const DAYS_OFFERED = 14;

const fingerprintOf = ({ kind, medicine, units, regimen, isCourse, daysSupply, directions }) =>
  hash(
    'sha256',
    JSON.stringify([kind, medicine?.id, units, regimen, isCourse, daysSupply, directions]),
  );

const described = offer => {
  const unit = offer.regimen?.unit ?? offer.medicine?.unit;
  return {
    ...offer,
    unit: unit && countsIn(offer, unit) ? unit : null,
    fingerprint: fingerprintOf(offer),
  };
};

/** What was lately dispensed to a person, and what accepting each would do to their medicines. */
export const readOffers = async ({ id, timeZone }) => {
  const supplies = await dispensedTo(id, new Date(Date.now() - DAYS_OFFERED * DAY_MS));
  if (supplies.every(supply => supply.answered)) {
    return [];
  }
  return offersAmong(
    supplies.map(supply => ({ ...supply, collectedOn: dateIn(supply.at, timeZone) })),
    await currentMedicines(id),
    dateIn(Date.now(), timeZone),
  ).map(described);
};
