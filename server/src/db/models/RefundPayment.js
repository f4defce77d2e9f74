import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const RefundPayment = sequelize.define('RefundPayment', {
  refundId: { type: DataTypes.UUID, primaryKey: true },
  position: { type: DataTypes.INTEGER, primaryKey: true },
  method: { type: DataTypes.TEXT, allowNull: false },
  amount: { type: DataTypes.DECIMAL, allowNull: false },
  paymentIndex: DataTypes.INTEGER,
});
