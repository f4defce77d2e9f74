import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A branch's units of one lot, at one expiry and cost. Only the ledger changes its quantities. */
export const StockBatch = defineModel('StockBatch', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: required(DataTypes.TEXT),
  expiry: required(DataTypes.DATEONLY),
  qty: required(DataTypes.INTEGER, 0),
  quarantinedQty: required(DataTypes.INTEGER, 0),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  supplierId: optional(DataTypes.UUID),
  receivedAt: required(DataTypes.DATE, fn('now')),
  hasUnits: generated(DataTypes.BOOLEAN),
});

StockBatch.associate = ({ Branch, Product, Supplier, Tenant }) => {
  StockBatch.belongsTo(Tenant, { as: 'tenant' });
  StockBatch.belongsTo(Branch, { as: 'branch' });
  StockBatch.belongsTo(Product, { as: 'product' });
  StockBatch.belongsTo(Supplier, { as: 'supplier' });
};
