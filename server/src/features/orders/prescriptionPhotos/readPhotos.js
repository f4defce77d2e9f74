import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { Op } from 'sequelize';
import { Order, Prescription, PrescriptionPhoto } from '../../../db/models/index.js';
import { FileReply } from '../../../http/FileReply.js';
import { audit } from '../../identity/audit/audit.js';
import { auditPatient } from '../../patients/records/recordChange.js';

const MOST_EARLIER_USES = 5;

const withPath = photo => ({ ...photo.toJSON(), path: `/prescriptions/${photo.id}` });

const wasDropped = ({ status }) => ['rejected', 'cancelled'].includes(status);

/** Adds the pharmacy's earlier orders that came with the same photo: newest first, and dropped ones last. */
const withEarlierUses = async (photos, { tenantId, number }) => {
  const orders = await Order.findAll({
    where: { tenantId, number: { [Op.lt]: number } },
    include: {
      association: 'prescriptions',
      where: { fingerprint: photos.map(photo => photo.fingerprint) },
    },
    order: [['number', 'DESC']],
  });
  const usesOf = ({ fingerprint }) =>
    orders
      .filter(order => order.prescriptions.some(other => other.fingerprint.equals(fingerprint)))
      .sort((one, other) => wasDropped(one) - wasDropped(other))
      .slice(0, MOST_EARLIER_USES);

  return photos.map(photo => ({ ...photo, earlierUses: usesOf(photo) }));
};

export const findPhoto = async id => withPath(found(await PrescriptionPhoto.findByPk(id)));

/** An order's photos. Reviewers also learn where each was used before, and other staff get none. */
export const photosOf = async (order, staff) => {
  if (staff && !roleCan(staff.role, 'read', 'review')) {
    return [];
  }
  const rows = await PrescriptionPhoto.findAll({
    where: { orderId: order.id },
    order: ['createdAt'],
  });
  const photos = rows.map(withPath);
  return staff && photos.length > 0 ? withEarlierUses(photos, order) : photos;
};

const openOnOrder = async ({ person, staff }, { id, orderId }) => {
  const { branchId, number } = found(await Order.visibleTo({ person, staff }).findByPk(orderId));
  if (staff) {
    await audit(staff, 'prescription.viewed', { id, branchId }, { number });
  }
};

const openOnFile = async ({ staff }, { prescriptionId }) => {
  const { patientId, issuedOn } = found(
    staff && (await Prescription.ofTenant(staff).findByPk(prescriptionId)),
  );
  await auditPatient(staff, 'patient.photoViewed', { id: patientId }, { issueDate: issuedOn });
};

export const readPhotoImage = async (caller, id) => {
  const photo = found(await PrescriptionPhoto.unscoped().findByPk(id));
  await (photo.orderId ? openOnOrder : openOnFile)(caller, photo);
  return new FileReply({ name: 'prescription.jpg', content: photo.image });
};
