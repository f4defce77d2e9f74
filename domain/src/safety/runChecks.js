import { THRESHOLDS } from '../health/thresholds.js';
import { allergyAlerts } from './allergyAlerts.js';
import { isSameMedicine, readMedicines } from './medicines.js';
import { pairAlerts } from './pairAlerts.js';
import { bySeverity, namesOf, pairKey } from './reference.js';
import { findUnfinishedSupply, hasKnownDays } from './supplies.js';
import { readAllergy } from './typedNames.js';

export const ALERT_KINDS = ['allergy', 'interaction', 'duplicate', 'early', 'kidney'];

/** A supply whose days nobody wrote down cannot make a repeat early, so it is only pointed out. */
const repeatAlerts = (item, { supplies, supplied, ownSource, today }) => {
  const sameIds = supplied.filter(one => isSameMedicine(item, one)).map(one => one.productId);
  const earlier = supplies.filter(
    supply =>
      sameIds.includes(supply.productId) ||
      supply.item?.productId === item.productId ||
      (supply.item && supply.item.id === item.prescriptionItemId),
  );
  const supply = findUnfinishedSupply(item, earlier, today);
  if (!supply) {
    return [];
  }
  return {
    ...(hasKnownDays(supply)
      ? { kind: 'early', severity: 'avoid', days: supply.days, dueOn: supply.dueOn }
      : { kind: 'duplicate', severity: 'caution', by: 'supply' }),
    about: [item.productId, supply.orderId ?? supply.saleId],
    suppliedOn: supply.on,
    branchName: supply.branchName,
    sources: [ownSource(supply.on)],
  };
};

const kidneyAlerts = (item, { reference, shared: { egfr } }) =>
  item.substances
    .filter(substance => substance.kidneyCaution && egfr && egfr.value < THRESHOLDS.egfr.low)
    .map(({ name }) => ({
      kind: 'kidney',
      severity: 'caution',
      about: [name],
      substance: name,
      egfr,
      sources: [reference.title],
    }));

const alertsOf = (item, others, facts) =>
  [
    allergyAlerts(item, facts),
    ...others.map(other => pairAlerts(item, other, facts)),
    repeatAlerts(item, facts),
    kidneyAlerts(item, facts),
  ]
    .flat()
    .map(({ about, ...alert }) => ({
      ...alert,
      key: [alert.kind, alert.severity, ...about].join(':'),
      needsReason: alert.severity === 'avoid',
      name: item.name,
      productIds: [item.productId, ...(alert.other?.isItem ? [alert.other.productId] : [])],
    }));

/** Warfarin in two strengths and on the person's own list is one alert, with one reason. */
const onceEach = alerts => {
  const byKey = new Map();
  for (const alert of alerts) {
    const first = byKey.get(alert.key) ?? alert;
    const productIds = [...new Set([...first.productIds, ...alert.productIds])];
    byKey.set(alert.key, { ...first, productIds });
  }
  return [...byKey.values()];
};

const listUnchecked = (allergies, medicines) =>
  [
    ...allergies
      .filter(allergy => allergy.notChecked)
      .map(allergy => ({ kind: 'allergy', name: allergy.notChecked, apartFrom: [] })),
    ...medicines
      .filter(medicine => medicine.isPartial)
      .map(({ isItem, name, productId, substances }) => ({
        kind: isItem ? 'product' : 'medicine',
        name,
        productId,
        apartFrom: namesOf(substances),
      })),
  ].filter(
    (entry, place, all) =>
      place === all.findIndex(({ kind, name }) => kind === entry.kind && name === entry.name),
  );

const indexOwnPairs = ({ reference, ownPairs }, ownSource) =>
  new Map(
    ownPairs.map(({ a, b, createdAt, ...pair }) => [
      pairKey(...[a, b].map(name => reference.substanceNamed(name)?.name ?? name)),
      { ...pair, sources: [ownSource(createdAt)] },
    ]),
  );

const readAllergies = ({ reference, allergies, shared, catalogue }) =>
  [
    ...allergies.map(text => ({ text, isShared: false })),
    ...shared.allergies.map(text => ({ text, isShared: true })),
  ].map(allergy => ({ ...allergy, ...readAllergy(reference, allergy.text, catalogue) }));

/**
 * Checks `lines` of `{productId, prescriptionItemId, units}` against each other and against a patient's `allergies`,
 * `supplies` and what they have `shared`. An alert's `key` stays the same for as long as its cause does.
 */
export const runChecks = given => {
  const ownSource = date => `${given.pharmacyName} ${date.slice(0, 4)}`;
  const { items, supplied, takesNow } = readMedicines(given);
  const allergies = readAllergies(given);
  const ownPairs = indexOwnPairs(given, ownSource);
  const facts = { ...given, allergies, supplied, ownPairs, ownSource };
  // A repeat takes the place of its last supply.
  const alongside = takesNow.filter(taken => !items.some(item => isSameMedicine(item, taken)));
  const alerts = items.flatMap((item, place) =>
    alertsOf(item, [...items.slice(0, place), ...alongside], facts),
  );

  return {
    alerts: onceEach(alerts).sort(bySeverity),
    unchecked: listUnchecked(allergies, [...items, ...alongside]),
    takesNow,
  };
};
