import { Refusal } from '../errors.js';
import { grossOf, priceSale } from '../sales/priceSale.js';
import { pricingOf } from '../sales/pricingOf.js';
import { termsOf } from '../sales/termsOf.js';
import { countIn } from './changeItem.js';
import { checkDraw, nextUnitsOf } from './draws.js';
import { mismatchOf } from './generics.js';
import { checkScannedLots, lotsToDispense } from './lotsToDispense.js';
import { supplyFromShelf } from './supplyFromShelf.js';

// A line of the Dispense form is `{itemId, product, substitute, askedUnits, packs}`. It has the typed `item` of a new
// paper, or else what was `seen` of the item on file.

export const givenProductOf = line => line.substitute ?? line.product;

/** A patient stays on the generic that they had last time, for as long as it can stand in. */
export const usualSubstituteOf = ({ product, lastSubstitute }) =>
  lastSubstitute && !mismatchOf(product, lastSubstitute) ? lastSubstitute : null;

export const seenOf = ({ unitsLeft, prescription }) => ({
  unitsLeft,
  version: prescription.version,
});

const refusalOf = check => {
  try {
    return check();
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
};

const planNewItem = ({ item, askedUnits }) => {
  const due = countIn(item.units) ?? 0;
  return {
    item: { ...item, units: due, daysSupply: countIn(item.daysSupply) },
    due,
    units: countIn(askedUnits) ?? due,
  };
};

const planRepeat = ({ seen, askedUnits }, item) => {
  const due = nextUnitsOf(item);
  const units = countIn(askedUnits) ?? due;
  const now = seenOf(item);
  return {
    item,
    due,
    units,
    hasChanged: now.unitsLeft !== seen.unitsLeft || now.version !== seen.version,
    drawRefusal: refusalOf(() => checkDraw(item, units)),
  };
};

/** What is missing of the supply that is due, or of a later one that these units begin. */
const owedAfter = ({ item, due }, unitsNow) =>
  unitsNow < due
    ? due - unitsNow
    : (item.units - ((unitsNow - due) % item.units)) % item.units || 0;

/** What dispensing a line would do. Its `quantity`, `owed`, `price` and `lots` wait for its product's `shelf`. */
export const planSupply = (line, { onFile, shelf, currency }) => {
  const draw = {
    line,
    product: givenProductOf(line),
    ...(line.item ? planNewItem(line) : planRepeat(line, onFile)),
  };
  if (!shelf) {
    return draw;
  }
  const quantity = supplyFromShelf(shelf, draw.drawRefusal ? 0 : draw.units);
  const charged = { ...termsOf(shelf.product, currency), ...quantity };
  return {
    ...draw,
    quantity,
    charged,
    isShort: quantity.unitsNow < draw.units,
    owed: draw.drawRefusal ? 0 : owedAfter(draw, quantity.unitsNow),
    price: grossOf(charged, currency),
    lots: lotsToDispense(shelf, quantity, line.packs).map(({ batch }) => batch),
    packRefusal: refusalOf(() => checkScannedLots(shelf, quantity, line.packs)),
  };
};

/** What the order made from these plans will come to, at the pharmacy's settings. */
export const pricePlans = (plans, pharmacy) =>
  priceSale(
    { lines: plans.flatMap(plan => plan.charged ?? []), ...pricingOf(pharmacy) },
    pharmacy.currency,
  );
