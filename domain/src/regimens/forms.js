// The first match wins: "solution for injection in a pen" is dosed in units, and "eye drops, solution" in drops.
const UNIT_OF_FORM = {
  tablet: /tablet|comprim/i,
  capsule: /capsule|g[ée]lule/i,
  sachet: /sachet/i,
  patch: /patch|transderm/i,
  unit: /\b(pen|stylo|cartridge|cartouche)s?\b/i,
  injection: /inject/i,
  puff: /inhal/i,
  spray: /spray|pulv[ée]ris/i,
  drop: /drop|goutte|collyre/i,
  application: /cream|cr[èe]me|ointment|pommade|\bgel\b|lotion/i,
  ml: /syrup|sirop|liquid|buvable|oral (solution|suspension)/i,
};

const WHOLE_ITEMS = ['tablet', 'capsule', 'sachet', 'patch', 'injection'];

/** What a dose is counted in, for a product's form in English or French. */
export const unitOfForm = form =>
  Object.keys(UNIT_OF_FORM).find(unit => UNIT_OF_FORM[unit].test(form ?? '')) ?? 'unit';

/** Whether a pack's size surely counts what a dose does. */
export const isPackOfDoses = form => WHOLE_ITEMS.includes(unitOfForm(form));

/** A pack of 5 pens holds far more than 5 units. */
export const isPackOfPens = form => UNIT_OF_FORM.unit.test(form ?? '');
