import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The cash that a drawer starts with, from this date until the next float's. */
export const OpeningFloat = defineModel('OpeningFloat', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  amount: required(DataTypes.DECIMAL),
});

OpeningFloat.associate = ({ Branch }) => {
  OpeningFloat.belongsTo(Branch, { as: 'branch' });
};
