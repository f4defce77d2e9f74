import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const KnownSource = sequelize.define('KnownSource', {
  sourceHash: { type: DataTypes.BLOB, primaryKey: true },
  profileId: { type: DataTypes.UUID, allowNull: false },
  kind: { type: DataTypes.TEXT, allowNull: false },
  signedInAt: { type: DataTypes.DATE, allowNull: false },
});
