import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Supply = sequelize.define('Supply', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  orderId: DataTypes.UUID,
  orderedProductId: DataTypes.UUID,
  productId: DataTypes.UUID,
  units: DataTypes.DECIMAL,
  hasPackSize: DataTypes.BOOLEAN,
  becameMedicineId: DataTypes.UUID,
  medicineId: DataTypes.UUID,
  addedUnits: DataTypes.DECIMAL,
  dismissed: DataTypes.BOOLEAN,
  at: DataTypes.DATE,
});
