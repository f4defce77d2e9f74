import { hash } from 'node:crypto';
import { found } from '@ambervial/domain/errors';
import { runChecks } from '@ambervial/domain/safety/runChecks';
import { possibleBrands } from '@ambervial/domain/safety/typedNames';
import { dateIn } from '@ambervial/domain/time';
import { referenceWithId } from '../../catalogue/drugReference/currentReference.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { queryBrands, queryCheckFacts } from './queries.js';
import { sharedByPerson } from './sharedByPerson.js';

const firstOfEachProduct = lines =>
  lines.filter((line, place) => place === lines.findIndex(one => one.productId === line.productId));

const findBrands = (staff, reference, texts) => {
  const words = possibleBrands(reference, texts);
  return words.length > 0 ? queryBrands(staff, words) : [];
};

/** `reason` was given for this very order, and `lastReason` for an earlier one. */
const withReasons = (alert, lastOverrides, order) => {
  const key = hash('sha256', alert.key).slice(0, 32);
  const last = lastOverrides.find(override => override.key === key);
  const isForThisOrder = order && last?.orderId === order.id;
  return isForThisOrder
    ? { ...alert, key, reason: last.reason }
    : { ...alert, key, lastReason: last?.reason };
};

/** Runs the checks, for the screens and for whatever enforces them. An `order` under review may have no `patient`. */
export const checkPatient = async (staff, { patient, order, branchId, lines }) => {
  const branch = staff.branches.find(({ id }) => id === branchId) ?? staff.branches[0];
  const today = todayAt(branch);
  const productIds = lines.map(line => line.productId);
  const [{ referenceId, supplies, products, ownPairs, lastOverrides }, shared] = await Promise.all([
    queryCheckFacts({
      tenantId: staff.tenantId,
      patientId: patient?.id,
      orderId: order?.id,
      productIds,
      today,
    }),
    sharedByPerson(staff, { patient, order }, today),
  ]);
  found(productIds.every(id => products.some(product => product.id === id)));

  const reference = await referenceWithId(referenceId);
  const allergies = patient?.allergies ?? [];
  const typed = [...allergies, ...shared.allergies, ...shared.medicines.map(({ name }) => name)];
  const result = runChecks({
    reference,
    ownPairs,
    products,
    allergies,
    shared,
    today,
    lines: firstOfEachProduct(lines),
    supplies: supplies.map(supply => ({ ...supply, on: dateIn(supply.at, branch.timeZone) })),
    catalogue: await findBrands(staff, reference, typed),
    pharmacyName: staff.tenant.name,
  });
  return {
    ...result,
    alerts: result.alerts.map(alert => withReasons(alert, lastOverrides, order)),
    allergiesAsked: Boolean(patient?.allergies) || shared.allergies.length > 0,
    consentIds: shared.consentIds,
  };
};
