import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const FormerStaffName = defineModel('FormerStaffName', {
  id: uuidKey(),
  membershipId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  usedUntil: required(DataTypes.DATE, fn('clock_timestamp')),
});

FormerStaffName.associate = ({ Membership }) => {
  FormerStaffName.belongsTo(Membership, { as: 'membership' });
};
