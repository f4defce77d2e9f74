import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** The totals of a person's readings of one type on one date, in the type's base unit. */
export const MeasurementDay = defineModel('MeasurementDay', {
  profileId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  type: key(DataTypes.TEXT),
  count: required(DataTypes.INTEGER),
  sum1: required(DataTypes.DOUBLE),
  sum2: optional(DataTypes.DOUBLE),
  low: required(DataTypes.DOUBLE),
  high: required(DataTypes.DOUBLE),
  groups: required(DataTypes.JSONB, {}),
});

MeasurementDay.associate = ({ Profile }) => {
  MeasurementDay.belongsTo(Profile, { as: 'profile' });
};
