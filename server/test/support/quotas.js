import { Op } from 'sequelize';
import { Order, Attempt } from '../../src/db/models/index.js';

/** Uses up all but `left` of the limit, for everyone whom this counter has seen. */
export const leaveAttempts = (counter, left, limit) =>
  Attempt.update({ points: limit - left }, { where: { key: { [Op.startsWith]: `${counter}:` } } });

export const statusesOf = replies => replies.map(({ status }) => status).sort();

export const copies = (length, make) => Array.from({ length }, (_, index) => make(index));

export const storeOrders = (customer, { tenant, branch }, count, details = () => {}) =>
  Order.bulkCreate(
    copies(count, index => ({
      tenantId: tenant.id,
      branchId: branch.id,
      profileId: customer.profileId,
      fulfilment: 'pickup',
      total: 0,
      ...details(index),
    })),
  );
