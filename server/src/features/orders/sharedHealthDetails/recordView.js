import { MINUTE_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { HealthDetailsView } from '../../../db/models/index.js';
import { publishOrder } from '../core/publishOrder.js';

/** Shows the person that a pharmacist has looked at the copy of their details. */
export const recordView = async (staff, { orderId, profileId, order }) => {
  await HealthDetailsView.upsert({ orderId, membershipId: staff.id, profileId, at: new Date() });
  await publishOrder({ id: orderId, status: order.status, profileId });
};

/** The checks run again at every change on their screen, so their looks within a minute are one. */
export const recordViewByChecks = async ({ staff, copy }) => {
  const since = new Date(Math.max(copy.sharedAt, Date.now() - MINUTE_MS));
  const where = { orderId: copy.orderId, membershipId: staff.id, at: { [Op.gt]: since } };
  if (!(await HealthDetailsView.findOne({ where }))) {
    await recordView(staff, copy);
  }
};
