import { isCounted } from '../medicines/homeStock.js';
import { regimenFrom } from '../prescriptions/quantities.js';
import { productLabel } from '../products/productLabel.js';
import { amountsOf } from '../regimens/amounts.js';
import { countsFromStart } from '../regimens/doseDays.js';
import { isPackOfDoses, unitOfForm } from '../regimens/forms.js';

// A dispensed supply has its product's name, its label's regimen and directions, its `units`, and the day it was `collectedOn`.

const MOST_INSTRUCTION_LETTERS = 200;

const closedUp = words => words.replace(/\s/g, '');

const isSameWords = (one, other) =>
  closedUp(one).localeCompare(closedUp(other), 'en', { sensitivity: 'base' }) === 0;

/** The names that the person may know a supply by: the box's, the prescription's and the generic one. */
const namesOf = supply => [supply.name, supply.prescribedName, supply.genericName].filter(Boolean);

const isNamed = (supply, name) => namesOf(supply).some(own => isSameWords(own, name));

const isSameMedicine = (supply, medicine) =>
  [supply.productId, supply.prescribedProductId].includes(medicine.productId) ||
  namesOf(supply).some(name =>
    isSameWords(productLabel({ ...supply, name }), productLabel(medicine)),
  );

/** Two strengths on one prescription are taken together, and so are tablets and a gel. */
const isOtherStrength = (supply, medicine) =>
  isNamed(supply, medicine.name) &&
  isPackOfDoses(supply.regimen.unit) === isPackOfDoses(medicine.unit) &&
  !supply.productIdsOnPaper.includes(medicine.productId);

/** How much is taken and how often, whatever the clock times, which are the person's to choose. */
const dosingOf = regimen =>
  JSON.stringify([
    ['unit', 'schedule', 'everyDays', 'daysOn', 'daysOff', 'maxPerDay'].map(name => regimen[name]),
    [regimen.times.length, regimen.weekdays.length],
    amountsOf(regimen),
    regimen.steps.map(step => step.days),
    Boolean(regimen.endDate),
  ]);

/** Whether an edit leaves a medicine that a label can no longer be said to describe. */
export const departsFromLabel = (before, after) =>
  dosingOf(before) !== dosingOf(after) ||
  ['name', 'strength', 'dose', 'endDate'].some(name => before[name] !== after[name]);

const scheduleOf = supply => regimenFrom(supply, supply.collectedOn);

const changesDose = (supply, medicine) => {
  const schedule = scheduleOf(supply);
  const isNewCourse = supply.startsSupply && schedule.endDate !== medicine.endDate;
  return isNewCourse || dosingOf(schedule) !== dosingOf(medicine);
};

/** Whether a supply's units are those that a dose is counted in: tablets are, and inhalers are not. */
export const countsIn = ({ form, packSize, units }, unit) =>
  (packSize > 1 || units > 1) && isPackOfDoses(form ?? unit) && unitOfForm(form ?? unit) === unit;

const kindForKnown = (supply, medicine) => {
  if (supply.regimen && changesDose(supply, medicine)) {
    return 'change';
  }
  return isCounted(medicine) && (countsIn(supply, medicine.unit) ? 'stock' : 'ask');
};

/**
 * What accepting a supply would do to the medicines that the person takes: add a `new` one, `change` a dose,
 * `replace` another strength, or add `stock`. Where the label does not say enough, the app must `ask`.
 */
const planOffer = (supply, medicines) => {
  const known = medicines.find(medicine => isSameMedicine(supply, medicine));
  if (known) {
    return { kind: kindForKnown(supply, known), medicine: known };
  }
  // The rest of a course must not start it again.
  if (!supply.regimen || (!supply.startsSupply && scheduleOf(supply).endDate)) {
    return { kind: 'ask', medicine: null };
  }
  const medicine = medicines.find(other => isOtherStrength(supply, other)) ?? null;
  return { kind: medicine ? 'replace' : 'new', medicine };
};

export const OFFER_KINDS = ['new', 'change', 'replace', 'stock', 'ask'];

/** The supplies, oldest first, that still wait for an answer. An older label must never undo a newer one. */
export const offersAmong = (supplies, medicines, today) => {
  const isSuperseded = (supply, place) =>
    supplies
      .slice(place + 1)
      .some(
        later =>
          later.orderId !== supply.orderId &&
          later.prescriptionId !== supply.prescriptionId &&
          namesOf(later).some(name => isNamed(supply, name)),
      );
  const hasEnded = supply => supply.regimen && (scheduleOf(supply).endDate ?? today) < today;

  return supplies
    .filter((supply, place) => !supply.answered && !isSuperseded(supply, place))
    .filter(supply => !hasEnded(supply))
    .map(supply => ({ ...supply, ...planOffer(supply, medicines) }))
    .filter(offer => offer.kind);
};

/** Directions that do not fit beside a dose are left out whole, since half of them could mislead. */
const instructionsOf = ({ directions }) =>
  directions?.length <= MOST_INSTRUCTION_LETTERS ? directions : null;

/** A new medicine as the label has it. Its product is the prescribed one, on which a refill draws. */
export const medicineOnLabel = supply => ({
  ...scheduleOf(supply),
  productId: supply.prescribedProductId,
  name: supply.name,
  strength: supply.strength,
  dose: instructionsOf(supply),
  stockCount: countsIn(supply, supply.regimen.unit) ? supply.units : null,
});

const UNUSED = { maxPerDay: null, everyDays: null, daysOn: null, daysOff: null };

/** The changes that give a medicine its label's dose. A count in another unit means nothing after them. */
export const changesOnLabel = (supply, medicine) => {
  const { startDate, ...schedule } = scheduleOf(supply);
  const keepsStart = !countsFromStart(schedule) && medicine.startDate < startDate;
  return {
    ...UNUSED,
    ...schedule,
    ...(!keepsStart && { startDate }),
    ...(schedule.unit !== medicine.unit && { stockCount: null }),
    dose: instructionsOf(supply),
  };
};
