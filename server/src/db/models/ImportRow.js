import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const ImportRow = sequelize.define('ImportRow', {
  importId: { type: DataTypes.UUID, primaryKey: true },
  line: { type: DataTypes.INTEGER, primaryKey: true },
  part: { type: DataTypes.INTEGER, allowNull: false },
  name: { type: DataTypes.TEXT, allowNull: false },
  outcome: { type: DataTypes.TEXT, allowNull: false },
  productId: DataTypes.UUID,
  price: DataTypes.DECIMAL,
  rxRequired: DataTypes.BOOLEAN,
  changes: { type: DataTypes.JSON, allowNull: false },
  lots: { type: DataTypes.JSON, allowNull: false },
  notes: { type: DataTypes.JSON, allowNull: false },
});
