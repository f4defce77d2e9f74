import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const OrderLine = defineModel('OrderLine', {
  id: uuidKey(),
  orderId: required(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  unitPrice: required(DataTypes.DECIMAL),
  taxRate: required(DataTypes.DECIMAL),
  qty: required(DataTypes.INTEGER),
  available: optional(DataTypes.INTEGER),
  reviewStatus: required(DataTypes.TEXT),
  reviewNote: optional(DataTypes.TEXT),
  reviewerId: optional(DataTypes.UUID),
  substituteProductId: optional(DataTypes.UUID),
  substituteName: optional(DataTypes.TEXT),
  substituteQty: optional(DataTypes.INTEGER),
  substituteUnitPrice: optional(DataTypes.DECIMAL),
  substituteTaxRate: optional(DataTypes.DECIMAL),
  suppliedQty: required(DataTypes.INTEGER),
});

OrderLine.associate = ({ Membership, Order, Product }) => {
  OrderLine.belongsTo(Order, { as: 'order' });
  OrderLine.belongsTo(Product, { as: 'product' });
  OrderLine.belongsTo(Membership, { as: 'reviewer' });
  OrderLine.belongsTo(Product, { as: 'substituteProduct' });
};
