import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const UsedId = defineModel('UsedId', {
  id: uuidKey(),
  fingerprint: required(DataTypes.BLOB),
});
