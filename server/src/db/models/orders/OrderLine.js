import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/**
 * `qty` is what was ordered and `suppliedQty` what the customer gets. `available` is set only when stock is short.
 * `packSize` is that of the product supplied.
 */
export const OrderLine = defineModel('OrderLine', {
  id: uuidKey(),
  orderId: required(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  unitPrice: required(DataTypes.DECIMAL),
  loosePrice: optional(DataTypes.DECIMAL),
  taxRate: required(DataTypes.DECIMAL),
  packSize: required(DataTypes.INTEGER),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  available: optional(DataTypes.INTEGER),
  availableLoose: optional(DataTypes.INTEGER),
  reviewStatus: required(DataTypes.TEXT),
  reviewNote: optional(DataTypes.TEXT),
  reviewerId: optional(DataTypes.UUID),
  substituteProductId: optional(DataTypes.UUID),
  substituteName: optional(DataTypes.TEXT),
  substituteQty: optional(DataTypes.INTEGER),
  substituteLooseQty: optional(DataTypes.INTEGER),
  substituteUnitPrice: optional(DataTypes.DECIMAL),
  substituteLoosePrice: optional(DataTypes.DECIMAL),
  substituteTaxRate: optional(DataTypes.DECIMAL),
  suppliedQty: required(DataTypes.INTEGER),
  suppliedLooseQty: required(DataTypes.INTEGER, 0),
  prescriptionItemId: optional(DataTypes.UUID),
  // The rest of a part supply that the patient did without. It counts as used.
  forgoneUnits: required(DataTypes.INTEGER, 0),
});

/** The attributes that a list of orders shows. */
OrderLine.BRIEF = [
  'productId',
  'name',
  'qty',
  'looseQty',
  'reviewStatus',
  'available',
  'availableLoose',
  'substituteProductId',
  'substituteQty',
  'substituteLooseQty',
];

OrderLine.associate = ({ Membership, Order, PrescriptionItem, Product }) => {
  OrderLine.belongsTo(Order, { as: 'order' });
  OrderLine.belongsTo(Product, { as: 'product' });
  OrderLine.belongsTo(PrescriptionItem, { as: 'prescriptionItem' });
  OrderLine.belongsTo(Membership, { as: 'reviewer' });
  OrderLine.belongsTo(Product, { as: 'substituteProduct' });
};
