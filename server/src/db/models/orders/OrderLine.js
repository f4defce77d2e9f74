import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** `qty` is what was ordered and `suppliedQty` what the customer gets. `available` is set only when stock is short. */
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

/** The attributes that a list of orders shows. */
OrderLine.BRIEF = [
  'productId',
  'name',
  'qty',
  'reviewStatus',
  'available',
  'substituteProductId',
  'substituteQty',
];

OrderLine.associate = ({ Membership, Order, Product }) => {
  OrderLine.belongsTo(Order, { as: 'order' });
  OrderLine.belongsTo(Product, { as: 'product' });
  OrderLine.belongsTo(Membership, { as: 'reviewer' });
  OrderLine.belongsTo(Product, { as: 'substituteProduct' });
};
