import { z } from 'zod';
import { Branch } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const branchReply = z
  .object(
    fieldsOf(
      Branch,
      'id tenantId name address phone hours timeZone lat lng radiusM deliveryRadiusM participating labelSize createdAt',
    ),
  )
  .meta({ id: 'Branch' });
