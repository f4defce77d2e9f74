import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Sale = sequelize.define('Sale', {
  id: { type: DataTypes.UUID, primaryKey: true },
  branchId: DataTypes.UUID,
  receiptNo: DataTypes.INTEGER,
  cashierId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  orderId: DataTypes.UUID,
  subtotal: DataTypes.DECIMAL,
  discount: DataTypes.DECIMAL,
  tax: DataTypes.DECIMAL,
  total: DataTypes.DECIMAL,
  cost: DataTypes.DECIMAL,
  change: DataTypes.DECIMAL,
  method: DataTypes.TEXT,
  paymentRef: DataTypes.TEXT,
  verifiedLocation: DataTypes.BOOLEAN,
  prescriptionRef: DataTypes.TEXT,
  businessDate: DataTypes.DATEONLY,
  tillDate: DataTypes.DATEONLY,
  at: DataTypes.DATE,
});
