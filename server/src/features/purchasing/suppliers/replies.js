import { z } from 'zod';
import { Supplier } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const supplier = z
  .object(fieldsOf(Supplier, 'id tenantId name contact terms'))
  .meta({ id: 'Supplier' });
