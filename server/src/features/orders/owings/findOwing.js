import { Conflict, found } from '@ambervial/domain/errors';
import { Op } from 'sequelize';
import { Branch, PrescriptionItem } from '../../../db/models/index.js';
import { owingsOf } from './queries.js';

/** An owing has the id of its prescription's item. */
export const findItem = async ({ tenantId }, id) =>
  found(
    await PrescriptionItem.findByPk(id, {
      include: ['owingBranch', { association: 'prescription', where: { tenantId } }],
    }),
  );

export const owingOf = async ({ id, owingBranch, prescription }) => {
  const owings = owingBranch ? await owingsOf(owingBranch, prescription.patientId) : [];
  const owing = owings.find(one => one.id === id);
  if (!owing) {
    throw new Conflict('owings.refusal.notOwed');
  }
  return owing;
};

/** The branches that may owe something. */
export const findOwingBranches = async () => {
  const items = await PrescriptionItem.findAll({
    attributes: ['owingBranchId'],
    where: { owingBranchId: { [Op.ne]: null } },
    group: ['owingBranchId'],
  });
  return Branch.findAll({ where: { id: items.map(item => item.owingBranchId) } });
};
