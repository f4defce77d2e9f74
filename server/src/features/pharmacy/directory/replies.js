import { z } from 'zod';
import { Branch, Tenant } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const listedBranchReply = z
  .object({
    ...fieldsOf(
      Branch,
      'id tenantId name address phone hours timeZone lat lng deliveryRadiusM participating',
    ),
    tenantName: z.string(),
    ...fieldsOf(Tenant, 'deliveryEnabled currency programsEnabled pricesIncludeTax cashRounding'),
  })
  .meta({ id: 'ListedBranch' });
