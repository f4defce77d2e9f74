import { DataTypes } from 'sequelize';
import { sequelize } from '../../src/db/connection.js';

/** For tests only: the server changes batches through its ledger alone. */
export const StockBatch = sequelize.define('StockBatch', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  productId: DataTypes.UUID,
  batchNo: DataTypes.TEXT,
  expiry: DataTypes.DATEONLY,
  qty: DataTypes.INTEGER,
  quarantinedQty: DataTypes.INTEGER,
  costPrice: DataTypes.DECIMAL,
  supplierId: DataTypes.UUID,
  receivedAt: DataTypes.DATE,
});
