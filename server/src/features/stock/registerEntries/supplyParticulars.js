import { Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { Membership, Patient, PrescriptionItem } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** The prescription on which a pharmacist dispensed this very product, if there is one. */
const prescriptionOf = async (order, product) => {
  const line = order?.dispenserId && order.lines.find(({ productId }) => productId === product.id);
  const item = await PrescriptionItem.findByPk(line?.prescriptionItemId, {
    include: ['prescription'],
  });
  return item?.prescription;
};

/** Who got a controlled product and on whose word, from the sale's `handover`. */
export const supplyParticulars = async ({ cause, product }) => {
  const { order, collectedBy, idChecked } = cause.handover ?? {};
  const name = productLabel(product);
  const prescription = await prescriptionOf(order, product);
  if (!prescription) {
    throw new Refusal('register.refusal.needsPrescription', { name });
  }
  if (prescription.validUntil < todayAt(order.branch)) {
    throw new Refusal('register.refusal.prescriptionEnded', { name });
  }
  if (!collectedBy) {
    throw new Refusal('register.refusal.needsCollector', { name }, { field: 'collectedBy' });
  }

  const patient = await Patient.findByPk(prescription.patientId);
  const dispenser = await Membership.findByPk(order.dispenserId);
  return {
    saleId: cause.refId,
    party: patient.fullName,
    address: patient.address,
    prescriber: prescription.prescriber,
    collectedBy,
    idChecked: Boolean(idChecked),
    suppliedBy: dispenser.staffName,
  };
};
