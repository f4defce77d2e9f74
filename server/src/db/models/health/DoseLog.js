import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const DoseLog = defineModel('DoseLog', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  medicineId: required(DataTypes.UUID),
  scheduledAt: required(DataTypes.DATE),
  status: required(DataTypes.TEXT),
  loggedAt: required(DataTypes.DATE, fn('now')),
  planned: required(DataTypes.BOOLEAN, true),
  units: required(DataTypes.DECIMAL),
  deducted: required(DataTypes.DECIMAL, 0),
  name: required(DataTypes.TEXT),
  strength: optional(DataTypes.TEXT),
  dose: optional(DataTypes.TEXT),
  unit: required(DataTypes.TEXT),
  entries: required(DataTypes.JSONB, []),
});

DoseLog.associate = ({ Medicine, Profile }) => {
  DoseLog.belongsTo(Profile, { as: 'profile' });
  DoseLog.belongsTo(Medicine, { as: 'medicine' });
};
