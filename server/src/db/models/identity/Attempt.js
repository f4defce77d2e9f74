import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A count of tries against a limit, such as wrong passwords, as rate-limiter-flexible keeps it. */
export const Attempt = defineModel('Attempt', {
  key: key(DataTypes.STRING),
  points: required(DataTypes.INTEGER, 0),
  expire: optional(DataTypes.BIGINT),
});
