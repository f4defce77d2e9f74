import { literal } from 'sequelize';
import { sequelize } from '../../../db/connection.js';

/** A condition for StockBatch. */
export const hasUsableUnits = today =>
  literal(
    `EXISTS (SELECT FROM batch_states(${sequelize.escape(today)}) WHERE id = "StockBatch".id AND usable_qty + usable_loose_qty > 0)`,
  );
