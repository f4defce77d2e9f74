import { z } from 'zod';
import { StockAlert } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const stockAlert = z
  .object(fieldsOf(StockAlert, 'branchId productId createdAt'))
  .meta({ id: 'StockAlert' });

export const newStockAlert = z.object(fieldsOf(StockAlert, 'branchId productId'));
