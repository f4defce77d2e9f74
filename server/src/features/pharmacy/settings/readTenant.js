import { Op } from 'sequelize';
import { Invite, Membership, Product, StockBatch, Tenant } from '../../../db/models/index.js';

const hasAny = async (model, where, order) =>
  Boolean(await model.findOne({ attributes: ['id'], where, order }));

export const readChecklist = async (staff, branches) => ({
  products: await hasAny(Product.ofTenant(staff)),
  // Unordered, the search would read through other pharmacies' batches first.
  stock: await hasAny(StockBatch, { branchId: branches.map(({ id }) => id) }, ['branchId']),
  staff:
    (await hasAny(Membership.ofTenant(staff), { profileId: { [Op.ne]: staff.profileId } })) ||
    (await hasAny(Invite.ofTenant(staff))),
});

/** The pharmacy's settings, and which of the steps that set it up are done. */
export const readTenant = async staff => {
  const tenant = await Tenant.findByPk(staff.tenantId, {
    include: { association: 'branches', attributes: ['id'] },
  });
  return { ...tenant.get(), checklist: await readChecklist(staff, tenant.branches) };
};
