import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const PurchaseOrderLine = defineModel('PurchaseOrderLine', {
  purchaseOrderId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  qty: required(DataTypes.INTEGER),
  received: required(DataTypes.INTEGER, 0),
  unitCost: required(DataTypes.DECIMAL(16, 4)),
  hasCost: required(DataTypes.BOOLEAN, true),
});

PurchaseOrderLine.associate = ({ Product, PurchaseOrder }) => {
  PurchaseOrderLine.belongsTo(PurchaseOrder, { as: 'purchaseOrder' });
  PurchaseOrderLine.belongsTo(Product, { as: 'product' });
};
