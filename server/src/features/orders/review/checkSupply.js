import { Conflict, Refusal } from '@ambervial/domain/errors';
import { drawOf } from '@ambervial/domain/orders/drawOf';
import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { PrescriptionPhoto } from '../../../db/models/index.js';
import { enforceChecks } from '../../patients/safety/enforceChecks.js';
import { drawLines } from '../repeats/drawLines.js';

/** Without a photo, only the link says that the prescription is the customer's. */
const checkStillLinked = async (order, patient) => {
  const isLinked = patient.profileId === order.profileId;
  if (!isLinked && (await PrescriptionPhoto.count({ where: { orderId: order.id } })) === 0) {
    throw new Conflict('repeats.refusal.unlinked');
  }
};

/** Refuses a decided line that its prescription does not allow, or that has an alert without a reason. */
export const checkSupply = async (staff, { order, patient, line, overrides }) => {
  if (!patient) {
    if (isForSomeoneElse(order) || line.prescriptionItemId) {
      throw new Refusal('repeats.refusal.recordNeeded');
    }
    return;
  }
  if (line.prescriptionItemId) {
    await checkStillLinked(order, patient);
    await drawLines(patient, order, [line]);
  }
  await enforceChecks(staff, { patient, order, lines: [drawOf(line)], overrides });
};
