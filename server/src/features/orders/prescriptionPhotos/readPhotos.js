import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { Op } from 'sequelize';
import { Order, PrescriptionPhoto } from '../../../db/models/index.js';
import { FileReply } from '../../../http/FileReply.js';
import { audit } from '../../identity/audit/audit.js';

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
  return staff ? withEarlierUses(photos, order) : photos;
};

export const readPhotoImage = async ({ person, staff }, id) => {
  const { image, order } = found(
    await PrescriptionPhoto.unscoped().findByPk(id, {
      include: { model: Order.visibleTo({ person, staff }), as: 'order', required: true },
    }),
  );
  if (staff) {
    const { branchId, number } = order;
    await audit(staff, 'prescription.viewed', { id, branchId }, { number });
  }
  return new FileReply({ name: 'prescription.jpg', content: image });
};
