import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';
import { Order } from './Order.js';

export const Reservation = sequelize.define('Reservation', {
  orderId: { type: DataTypes.UUID, primaryKey: true },
  productId: { type: DataTypes.UUID, primaryKey: true },
  branchId: DataTypes.UUID,
  qty: DataTypes.INTEGER,
});

Reservation.belongsTo(Order, { foreignKey: 'orderId' });
