import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** The most that a pack of a product has ever cost. A trigger on the batches keeps it. */
export const CostCeiling = defineModel('CostCeiling', {
  id: uuidKey(),
  productId: required(DataTypes.UUID),
  costPrice: required(DataTypes.DECIMAL),
});
