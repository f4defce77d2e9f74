import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const FormerTimeZone = defineModel('FormerTimeZone', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  timeZone: required(DataTypes.TEXT),
  usedUntil: required(DataTypes.DATE, fn('clock_timestamp')),
});

FormerTimeZone.associate = ({ Branch }) => {
  FormerTimeZone.belongsTo(Branch, { as: 'branch' });
};
