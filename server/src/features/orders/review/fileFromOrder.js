import { Refusal } from '@ambervial/domain/errors';
import { awaitsReview } from '@ambervial/domain/orders/offer';
import { createOnce } from '../../../db/createOnce.js';
import { Prescription, PrescriptionPhoto } from '../../../db/models/index.js';
import { filePrescription } from '../../patients/prescriptions/filePrescription.js';
import { publishOrder } from '../core/publishOrder.js';
import { saveLines } from '../core/saveLines.js';
import { withOrderInReview } from './withOrderInReview.js';

// The customer's own photos go when their account does, and the record may be someone else's.
const copyPhotos = async (orderId, prescriptionId) => {
  const photos = await PrescriptionPhoto.unscoped().findAll({
    attributes: ['image', 'width', 'height', 'createdAt'],
    where: { orderId },
    raw: true,
  });
  for (const photo of photos) {
    await PrescriptionPhoto.create({ ...photo, prescriptionId }, { returning: false });
  }
};

const file = async (staff, order, patient, request) => {
  if (!patient) {
    throw new Refusal('repeats.refusal.recordNeeded');
  }
  const { id, items } = await filePrescription(staff, patient, request);
  const itemFor = line =>
    awaitsReview(line) && items.find(item => item.productId === line.productId);
  if (!order.lines.some(itemFor)) {
    throw new Refusal('repeats.refusal.nothingOrdered');
  }
  await copyPhotos(order.id, id);
  await saveLines(
    order,
    order.lines.map(line =>
      itemFor(line) ? { ...line, prescriptionItemId: itemFor(line).id } : line,
    ),
  );
  await publishOrder(order);
};

/** Puts an order's photographed prescription on its patient's file. The lines still to review then draw on it. */
export const fileFromOrder = ({ staff }, id, request) =>
  createOnce({
    id: request.id,
    sameAs: [staff.tenantId, id, request],
    find: () => Prescription.ofTenant(staff).findByPk(request.id),
    create: () =>
      withOrderInReview(staff, { id }, (order, patient) => file(staff, order, patient, request)),
  });
