import { Conflict } from '@ambervial/domain/errors';
import { OrderLine } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { recordPrescriptionChange } from '../../patients/prescriptions/recordPrescriptionChange.js';
import { withPrescription } from '../../patients/prescriptions/withPrescription.js';
import { findItem, owingOf } from './findOwing.js';
import { lastSupplyOf } from './queries.js';

const changeItem = async (staff, id, action, change) => {
  const { prescriptionId } = await findItem(staff, id);
  await withPrescription(staff, prescriptionId, async (prescription, patient) => {
    await change(await findItem(staff, id), patient);
    await recordPrescriptionChange(staff, action, patient, prescription);
  });
};

/** The rest of a supply that was begun is given up, so the next supply is a whole one. A promise is only withdrawn. */
export const closeOwing = (staff, id, seen) =>
  changeItem(staff, id, 'patient.owingClosed', async (item, patient) => {
    const { owedUnits, productId } = await owingOf(item);
    if ((seen.owedUnits ?? owedUnits) !== owedUnits) {
      throw new Conflict('owings.refusal.changed', { owedUnits });
    }
    if (owedUnits < item.units) {
      const { orderLineId } = await lastSupplyOf(id);
      await OrderLine.increment({ forgoneUnits: owedUnits }, { where: { id: orderLineId } });
    }
    await item.update({ promisedAt: null, toldAtUnitsLeft: null });
    await announce('owingClosed', { patient, productId });
  });

/** Owes again what was given up of an item's last supply. */
export const reopenOwing = (staff, id) =>
  changeItem(staff, id, 'patient.owingReopened', async item => {
    const supply = await lastSupplyOf(id);
    if (!supply?.forgoneUnits) {
      throw new Conflict('owings.refusal.notClosed');
    }
    await OrderLine.update({ forgoneUnits: 0 }, { where: { id: supply.orderLineId } });
    await item.update({ owingBranchId: supply.branchId });
  });
