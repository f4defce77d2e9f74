import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A program's counts at a branch, as they last stood in a month. */
export const ProgramMonth = defineModel('ProgramMonth', {
  branchId: key(DataTypes.UUID),
  program: key(DataTypes.TEXT),
  month: key(DataTypes.DATEONLY),
  enrolled: required(DataTypes.INTEGER),
  sharing: required(DataTypes.INTEGER),
  atTarget: required(DataTypes.INTEGER),
  overdue: required(DataTypes.INTEGER),
});

ProgramMonth.associate = ({ Branch }) => {
  ProgramMonth.belongsTo(Branch, { as: 'branch' });
};
