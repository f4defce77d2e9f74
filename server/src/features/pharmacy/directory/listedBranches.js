import { found } from '@ambervial/domain/errors';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { Branch } from '../../../db/models/index.js';
import { listedBranchReply } from './replies.js';

/** What individuals may know of a branch that has its `tenant` included. */
const toListedBranch = branch => {
  const { publicName, deliveryEnabled, currency, programsEnabled } = branch.tenant;
  return listedBranchReply.parse({
    ...branch.get(),
    tenantName: publicName,
    deliveryEnabled,
    currency,
    programsEnabled,
    ...pricingOf(branch.tenant),
  });
};

export const findListedBranches = async where =>
  (await Branch.scope('listed').findAll({ where })).map(toListedBranch);

export const findListedBranch = async (id = null) => found((await findListedBranches({ id }))[0]);
