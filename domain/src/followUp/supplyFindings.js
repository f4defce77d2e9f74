import { isActive } from '../prescriptions/draws.js';
import { ingredientOf, strengthOf } from '../prescriptions/generics.js';
import { itemsOnFile } from '../prescriptions/itemsToRepeat.js';
import { firstWarningDate, itemsToRenew, lastSupplyEnd } from '../prescriptions/repeats.js';
import { addDays, dateIn, startOfDate } from '../time.js';
import { endsByItself, steadyMedicines } from './longTermMedicines.js';
import { reasonFor } from './reasons.js';

const LATE_AFTER_DAYS = 3;

// A later paper may change the strength. Two strengths that were written on one day are taken together.
const renews = (newer, item) =>
  newer.prescription !== item.prescription &&
  ingredientOf(newer.product) === ingredientOf(item.product) &&
  (newer.prescription.issuedOn > item.prescription.issuedOn ||
    strengthOf(newer.product) === strengthOf(item.product));

const itemsInForce = prescriptions =>
  itemsOnFile(prescriptions)
    .filter(item => !item.cancelled && !endsByItself(item))
    .filter(
      (item, index, items) =>
        item.status !== 'expired' && !items.slice(0, index).some(newer => renews(newer, item)),
    );

/** The items that have a repeat to collect, with the date that the last supply `runsOutOn`. */
const awaitedRepeats = (items, supplies) =>
  items
    .filter(item => isActive(item) && item.waitingUnits === 0)
    .flatMap(item =>
      supplies
        .filter(({ itemId }) => itemId === item.id)
        .slice(-1)
        .map(({ runsOutOn }) => ({ item, runsOutOn, lateOn: addDays(runsOutOn, LATE_AFTER_DAYS) })),
    );

const reasonAbout = (reason, item, date, facts) =>
  reasonFor(
    reason,
    {
      occurrence: [item.id, date],
      place: Date.parse(date),
      branchId: item.supplies.at(-1)?.branchId,
    },
    { name: item.name, date, ...facts },
  );

/**
 * What a patient's prescriptions, the last written first, say now: the `reasons` for a call, and the times,
 * `changesAt`, when those can change by themselves. A reason is for the branch that last supplied, or else for all.
 */
export const supplyFindings = (prescriptions, { now, zone }) => {
  const today = dateIn(now, zone);
  const items = itemsInForce(prescriptions);
  const supplies = steadyMedicines(prescriptions, zone).flatMap(medicine => medicine.supplies);
  const repeats = awaitedRepeats(items, supplies);

  const late = repeats
    .filter(({ lateOn }) => lateOn <= today)
    .map(({ item, runsOutOn }) => reasonAbout('late_repeat', item, runsOutOn));
  const ending = itemsToRenew(prescriptions, today, now)
    .filter(({ id }) => items.some(item => item.id === id))
    .map(item => {
      const date = isActive(item)
        ? item.prescription.validUntil
        : dateIn(lastSupplyEnd(item), zone);
      return reasonAbout('prescription_ending', item, date, { ending: item.ending });
    });

  const dates = [
    ...repeats.map(({ lateOn }) => lateOn),
    ...items
      .filter(isActive)
      .flatMap(({ prescription }) => [
        firstWarningDate(prescription),
        addDays(prescription.validUntil, 1),
      ]),
  ];
  return {
    reasons: [...late, ...ending],
    changesAt: [
      ...dates.filter(date => date > today).map(date => startOfDate(date, zone)),
      ...items.filter(item => item.status === 'used_up').map(lastSupplyEnd),
    ],
  };
};
