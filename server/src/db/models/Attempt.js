import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Attempt = sequelize.define('Attempt', {
  key: { type: DataTypes.STRING, primaryKey: true },
  points: { type: DataTypes.INTEGER, allowNull: false },
  expire: DataTypes.BIGINT,
});
