import { Branch, Membership, Profile } from '../../../db/models/index.js';
import { publishToPeople } from '../../../realtime/publish.js';
import { refreshAccounts } from '../../identity/profiles/refreshAccounts.js';

const valuesOf = async (Model, field, where) =>
  (await Model.findAll({ where, attributes: [field], raw: true })).map(row => row[field]);

/** Tells a pharmacy's staff, and those who chose one of its branches as theirs, that it has changed. */
export const publishPharmacyChange = async tenantId => {
  const branchIds = await valuesOf(Branch, 'id', { tenantId });
  const customerIds = await valuesOf(Profile, 'id', { homeBranchId: branchIds });
  const staffIds = await valuesOf(Membership, 'profileId', { tenantId, active: true });

  await publishToPeople({ type: 'pharmacy.updated' }, customerIds);
  await refreshAccounts([...staffIds, ...customerIds]);
};
