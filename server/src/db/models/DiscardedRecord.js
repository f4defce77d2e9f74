import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const DiscardedRecord = sequelize.define('DiscardedRecord', {
  profileId: { type: DataTypes.UUID, primaryKey: true },
  externalId: { type: DataTypes.TEXT, primaryKey: true },
  syncedAs: DataTypes.TEXT,
});
