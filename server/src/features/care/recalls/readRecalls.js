import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { col, fn, Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Notice, Recall } from '../../../db/models/index.js';
import { pageOfNotified } from './queries.js';

const include = [
  { association: 'product', attributes: ['name', 'strength'] },
  { association: 'membership', attributes: ['staffName'] },
  { association: 'lifter', attributes: ['staffName'] },
];

/** Staff follow who has had the latest news of a recall. */
export const latestNoticesOf = recall => ({
  recallId: recall.id,
  kind: recall.liftedAt ? 'recall_lifted' : 'recall',
});

const describeRecalls = async (staff, recalls) => {
  const counts = await Notice.ofBranches(staff).findAll({
    attributes: [
      'recallId',
      [fn('count', col('id')), 'notified'],
      [fn('count', col('read_at')), 'read'],
    ],
    where: { [Op.or]: recalls.map(latestNoticesOf) },
    group: ['recallId'],
    raw: true,
  });
  return recalls.map(recall => {
    const { notified = 0, read = 0 } = counts.find(count => count.recallId === recall.id) ?? {};
    return {
      ...recall.product.get(),
      ...recall.get(),
      byName: recall.membership.staffName,
      liftedByName: recall.lifter && recall.lifter.staffName,
      notified: Number(notified),
      read: Number(read),
    };
  });
};

export const listRecalls = async (staff, { productId, ...page }) => {
  const { items, nextCursor } = await findPage(
    Recall.ofTenant(staff),
    { include, where: productId && { productId }, order: ['at', 'id'], descending: true },
    page,
  );
  return { items: await describeRecalls(staff, items), nextCursor };
};

export const findRecall = async (staff, id) => {
  const recall = found(await Recall.ofTenant(staff).findByPk(id, { include }));
  return (await describeRecalls(staff, [recall]))[0];
};

export const listRecallCustomers = async (staff, id, page) => {
  const recall = found(await Recall.ofTenant(staff).findByPk(id));
  return pageOfNotified(latestNoticesOf(recall), branchIdsOf(staff), page);
};
