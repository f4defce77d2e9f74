import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** One lot on a delivery. `costPrice` is the invoice's price for a pack, and `value` the line's part of the net. */
export const DeliveryLine = defineModel('DeliveryLine', {
  id: uuidKey(),
  deliveryId: required(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  batchId: required(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  freeQty: required(DataTypes.INTEGER, 0),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  discountPercent: required(DataTypes.DECIMAL, 0),
  taxRate: required(DataTypes.DECIMAL, 0),
  value: required(DataTypes.DECIMAL),
  formerCost: optional(DataTypes.DECIMAL(16, 4)),
  supplierWording: optional(DataTypes.TEXT),
});

DeliveryLine.associate = ({ Delivery, Product, StockBatch }) => {
  DeliveryLine.belongsTo(Delivery, { as: 'delivery' });
  DeliveryLine.belongsTo(Product, { as: 'product' });
  DeliveryLine.belongsTo(StockBatch, { as: 'batch' });
};
