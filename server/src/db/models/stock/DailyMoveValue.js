import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** What a branch's moves of one reason were worth on a business date. A day may have several rows. */
export const DailyMoveValue = defineModel('DailyMoveValue', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  date: required(DataTypes.DATEONLY),
  reason: required(DataTypes.TEXT),
  value: required(DataTypes.DECIMAL),
});

DailyMoveValue.associate = ({ Branch }) => {
  DailyMoveValue.belongsTo(Branch, { as: 'branch' });
};
