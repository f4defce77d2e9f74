import { branchOf } from '@ambervial/domain/branchReach';
import { Branch } from '../../../db/models/index.js';
import { publishPharmacyChange } from '../../pharmacy/settings/publishPharmacyChange.js';

export const changeLabelSize = async (staff, branchId, { labelSize }) => {
  await Branch.update({ labelSize }, { where: { id: branchOf(staff, branchId).id } });
  await publishPharmacyChange(staff.tenantId);
};
