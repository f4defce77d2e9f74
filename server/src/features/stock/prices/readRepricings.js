import { found } from '@ambervial/domain/errors';
import { findPage } from '../../../db/findPage.js';
import { Repricing, RepricingLine } from '../../../db/models/index.js';

const withSupplier = () => ({ include: [{ association: 'supplier', attributes: ['name'] }] });

export const findRepricing = async (staff, id) =>
  found(await Repricing.ofTenant(staff).findByPk(id, withSupplier()));

export const listRepricings = (staff, page) =>
  findPage(
    Repricing.ofTenant(staff),
    {
      ...withSupplier(),
      where: { status: ['applied', 'undone'] },
      order: ['at', 'id'],
      descending: true,
    },
    page,
  );

export const listRepricingLines = async (staff, repricingId, page) => {
  await findRepricing(staff, repricingId);
  return findPage(
    RepricingLine.within({ repricingId }),
    { include: ['product'], order: ['position'] },
    page,
  );
};
