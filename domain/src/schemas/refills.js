import { z } from 'zod';
import { id, optional } from './fields.js';
import { stockAdditionSchema } from './medicines.js';

export const supplyQuerySchema = z.object({ orderId: optional(id) });

export const addSupplySchema = z.object({ medicineId: id, units: stockAdditionSchema.shape.units });
