import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** One reading, in the unit that it was entered in. `value2` is a blood pressure's diastolic. */
export const Measurement = defineModel('Measurement', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  type: required(DataTypes.TEXT),
  value1: required(DataTypes.DOUBLE),
  value2: optional(DataTypes.DOUBLE),
  unit: required(DataTypes.TEXT),
  takenAt: required(DataTypes.DATE),
  source: required(DataTypes.TEXT, 'manual'),
  externalId: optional(DataTypes.TEXT),
  syncedAs: optional(DataTypes.TEXT),
  viewed: required(DataTypes.BOOLEAN, false),
  recordedAt: optional(DataTypes.DATE),
  pulse: optional(DataTypes.INTEGER),
  meal: optional(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  importId: optional(DataTypes.UUID),
  untimed: required(DataTypes.BOOLEAN, false),
  // Who took it, when its source is `pharmacy`.
  pharmacyName: optional(DataTypes.TEXT),
});

Measurement.associate = ({ MeasurementImport, Profile }) => {
  Measurement.belongsTo(Profile, { as: 'profile' });
  Measurement.belongsTo(MeasurementImport, { as: 'import' });
};
