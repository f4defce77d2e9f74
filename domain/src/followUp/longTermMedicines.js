import { isActive } from '../prescriptions/draws.js';
import { ingredientOf, strengthOf } from '../prescriptions/generics.js';
import { itemsOnFile } from '../prescriptions/itemsToRepeat.js';
import { daysOfSteps } from '../prescriptions/quantities.js';
import { addDays, dateIn, lastDays } from '../time.js';
import { daysCovered, layOutSupplies } from './daysCovered.js';

// These rules take a patient's prescriptions, the last written first. Each item has the `supplies` that were handed over.

const PERIOD_DAYS = 365;

export const endsByItself = item => item.isCourse || Boolean(daysOfSteps(item.regimen));

const isTakenSteadily = item =>
  !endsByItself(item) && Boolean(item.daysSupply) && item.regimen?.schedule !== 'as_needed';

const groupsBy = (items, traitOf) => {
  const traits = items.map(item => traitOf(item.product));
  return [...new Set(traits)].map(trait => items.filter((_, index) => traits[index] === trait));
};

const suppliesOf = (item, zone) =>
  item.supplies.map(({ at, units }) => ({
    itemId: item.id,
    date: dateIn(at, zone),
    days: (units * item.daysSupply) / item.units,
  }));

/** Each ingredient that is taken day after day, with its `items` and laid-out `supplies`. Two strengths run side by side. */
export const steadyMedicines = (prescriptions, zone) =>
  groupsBy(itemsOnFile(prescriptions).filter(isTakenSteadily), ingredientOf).map(items => ({
    items,
    supplies: groupsBy(items, strengthOf).flatMap(alike =>
      layOutSupplies(alike.flatMap(item => suppliesOf(item, zone))),
    ),
  }));

const isLongTerm = ({ items, supplies }) =>
  supplies.length > 0 && (items.length > 1 || items[0].repeats > 0);

const earliest = dates => [...dates].sort()[0];
const latest = dates => [...dates].sort().at(-1);

// The days after a medicine was stopped are not missed ones.
const lastDayOf = ({ items, supplies }, today) =>
  isActive(items.find(item => !item.cancelled) ?? items[0])
    ? today
    : latest([
        ...supplies.map(({ runsOutOn }) => addDays(runsOutOn, -1)),
        ...items
          .filter(item => item.status === 'expired')
          .map(item => item.prescription.validUntil),
      ]);

/** Each long-term medicine's days covered over the last year, or since its first supply. */
export const coverOfMedicines = (prescriptions, { today, zone }) =>
  steadyMedicines(prescriptions, zone)
    .filter(isLongTerm)
    .map(medicine => {
      const { items, supplies } = medicine;
      const firstDay = earliest(supplies.map(({ date }) => date));
      const period = {
        from: latest([firstDay, lastDays(PERIOD_DAYS, today).from]),
        to: earliest([lastDayOf(medicine, today), today]),
      };
      return { id: items[0].id, name: items[0].name, ...daysCovered(supplies, period) };
    })
    .filter(({ days }) => days > 0);
