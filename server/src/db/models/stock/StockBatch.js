import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A branch's units of one lot, at one expiry and cost. Its `origin` is the batch that they were first booked as. */
export const StockBatch = defineModel('StockBatch', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: optional(DataTypes.TEXT),
  expiry: optional(DataTypes.DATEONLY),
  qty: required(DataTypes.INTEGER, 0),
  quarantinedQty: required(DataTypes.INTEGER, 0),
  looseQty: required(DataTypes.INTEGER, 0),
  quarantinedLooseQty: required(DataTypes.INTEGER, 0),
  packSize: required(DataTypes.INTEGER),
  value: required(DataTypes.DECIMAL(24, 4), 0),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  costCorrected: required(DataTypes.BOOLEAN, false),
  originId: required(DataTypes.UUID),
  fromDelivery: required(DataTypes.BOOLEAN, false),
  supplierId: optional(DataTypes.UUID),
  receivedAt: required(DataTypes.DATE, fn('now')),
  sellsUntil: generated(DataTypes.DATEONLY),
  hasUnits: generated(DataTypes.BOOLEAN),
});

StockBatch.associate = ({ Branch, Product, Supplier, Tenant }) => {
  StockBatch.belongsTo(Tenant, { as: 'tenant' });
  StockBatch.belongsTo(Branch, { as: 'branch' });
  StockBatch.belongsTo(Product, { as: 'product' });
  StockBatch.belongsTo(Supplier, { as: 'supplier' });
  StockBatch.belongsTo(StockBatch, { as: 'origin' });
};
