import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';
import { optionalUnitCount, unitCount } from './unitCount.js';

/** How one dose ended: taken, skipped or missed. It keeps the dosage that the medicine had then. */
export const DoseLog = defineModel('DoseLog', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  medicineId: required(DataTypes.UUID),
  scheduledAt: required(DataTypes.DATE),
  status: required(DataTypes.TEXT),
  loggedAt: required(DataTypes.DATE, fn('now')),
  planned: required(DataTypes.BOOLEAN, true),
  units: unitCount('units'),
  deducted: unitCount('deducted', 0),
  name: required(DataTypes.TEXT),
  strength: optional(DataTypes.TEXT),
  dose: optional(DataTypes.TEXT),
  unit: required(DataTypes.TEXT),
  entries: required(DataTypes.JSONB, []),
  plannedUnits: optionalUnitCount('plannedUnits'),
  takenAt: optional(DataTypes.DATE),
  skipReason: optional(DataTypes.TEXT),
});

DoseLog.associate = ({ Medicine, Profile }) => {
  DoseLog.belongsTo(Profile, { as: 'profile' });
  DoseLog.belongsTo(Medicine, { as: 'medicine' });
};
