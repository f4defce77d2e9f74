import { Refusal } from '@ambervial/domain/errors';
import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { Patient } from '../../../db/models/index.js';
import { linkPatient } from '../../patients/links/linkPatient.js';

/** The locked record that a draft goes on as it is sent, if that is known. Only saying "for me" links one. */
export const recordForOrder = async (tenant, order) => {
  const { profileId } = order;
  if (order.recipient === 'self') {
    return linkPatient(tenant, profileId);
  }
  if (!order.lines.some(line => line.prescriptionItemId)) {
    return null;
  }
  if (isForSomeoneElse(order)) {
    throw new Refusal('repeats.refusal.notForOthers');
  }
  return Patient.findOne({ where: { tenantId: tenant.id, profileId }, lock: 'NO KEY UPDATE' });
};
