import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';
import { optionalUnitCount, unitCount } from './unitCount.js';

/** A medicine that a person takes, with its regimen and, if they count it, what is left at home. */
export const Medicine = defineModel('Medicine', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  productId: optional(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  strength: optional(DataTypes.TEXT),
  dose: optional(DataTypes.TEXT),
  unit: required(DataTypes.TEXT, 'tablet'),
  unitsPerDose: unitCount('unitsPerDose', 1),
  stockCount: optionalUnitCount('stockCount', 0),
  refillThreshold: required(DataTypes.INTEGER, 5),
  active: required(DataTypes.BOOLEAN, true),
  schedule: required(DataTypes.TEXT),
  times: required(DataTypes.ARRAY(DataTypes.TEXT)),
  weekdays: required(DataTypes.ARRAY(DataTypes.INTEGER)),
  everyDays: optional(DataTypes.INTEGER),
  startDate: required(DataTypes.DATEONLY),
  endDate: optional(DataTypes.DATEONLY),
  timeZone: required(DataTypes.TEXT),
  scheduleFrom: required(DataTypes.DATE),
  carriedDoses: required(DataTypes.JSONB, {}),
  uncheckedFrom: optional(DataTypes.DATE),
  createdAt: required(DataTypes.DATE, fn('now')),
  unaskedDoses: required(DataTypes.JSONB, {}),
  earlierDosages: required(DataTypes.JSONB, []),
  unitsByTime: required(DataTypes.JSONB, {}),
  steps: required(DataTypes.JSONB, []),
  daysOn: optional(DataTypes.INTEGER),
  daysOff: optional(DataTypes.INTEGER),
  maxPerDay: optionalUnitCount('maxPerDay'),
  carriedUnits: required(DataTypes.JSONB, {}),
  refillAtDoses: optional(DataTypes.INTEGER),
  discardOn: optional(DataTypes.DATEONLY),
  color: optional(DataTypes.TEXT),
  labelPharmacy: optional(DataTypes.TEXT),
  labelConfirmedAt: optional(DataTypes.DATE),
});

Medicine.associate = ({ DoseLog, Product, Profile }) => {
  Medicine.belongsTo(Profile, { as: 'profile' });
  Medicine.belongsTo(Product, { as: 'product' });
  Medicine.hasMany(DoseLog, { as: 'logs', foreignKey: 'medicineId' });
  Medicine.hasMany(DoseLog, {
    as: 'unskippedLogs',
    foreignKey: 'medicineId',
    scope: { status: ['taken', 'missed'] },
  });
};
