import { Tenant } from '../../../db/models/index.js';

export const readAccountCodes = async ({ tenantId }) =>
  (await Tenant.findByPk(tenantId, { attributes: ['accountCodes'] })).accountCodes;
