import { Op } from 'sequelize';
import { Branch, HomeTopUp, Notice, Order, Sale, Thread } from '../../../db/models/index.js';
import { publishToPeople } from '../../../realtime/publish.js';
import { cancelOpenOrders } from '../../orders/cancelling/cancelOpenOrders.js';

/** Puts a record's dispensings and their receipts under its account, or under none. Gives their ids. */
const reassignDispensings = async ({ id: patientId, profileId }) => {
  const [, orders] = await Order.update(
    { profileId, unseenBadNews: false },
    {
      where: { patientId, dispenserId: { [Op.ne]: null }, ...(profileId && { profileId: null }) },
      returning: ['id'],
    },
  );
  const orderId = orders.map(({ id }) => id);
  await Sale.update({ customerId: profileId }, { where: { orderId } });
  return orderId;
};

export const showDispensings = async ({ patient }) => {
  await reassignDispensings(patient);
  await publishToPeople({ type: 'order.updated' }, [patient.profileId]);
};

/** The orders that the person sent themselves stay theirs. */
export const hideDispensings = async ({ patient, profileId }) => {
  const where = { orderId: await reassignDispensings(patient) };
  await Thread.destroy({ where });
  await HomeTopUp.destroy({ where });
  const branches = await Branch.ofTenant(patient).findAll({ attributes: ['id'] });
  await Notice.destroy({
    where: { profileId, kind: 'owing_in_stock', branchId: branches.map(({ id }) => id) },
  });
  for (const type of ['notice.updated', 'order.updated', 'medicine.updated', 'message.updated']) {
    await publishToPeople({ type }, [profileId]);
  }
};

/** Staff unlink the wrong person, who must not be handed what they ordered as that patient. */
export const cancelOrdersOfWrongLink = async ({ patient, profileId, staff }) => {
  if (staff) {
    const where = { patientId: patient.id, profileId, dispenserId: null };
    const orders = await Order.findAll({ attributes: ['id'], where });
    await cancelOpenOrders({ id: orders.map(({ id }) => id) });
  }
};
