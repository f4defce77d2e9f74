import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

export const Attempt = defineModel('Attempt', {
  key: key(DataTypes.STRING),
  points: required(DataTypes.INTEGER, 0),
  expire: optional(DataTypes.BIGINT),
});
