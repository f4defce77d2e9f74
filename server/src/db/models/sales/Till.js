import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A branch's receipt counter and last closed day. Whatever moves the branch's money locks this row. */
export const Till = defineModel('Till', {
  branchId: key(DataTypes.UUID),
  lastReceiptNo: required(DataTypes.INTEGER, 0),
  closedThrough: optional(DataTypes.DATEONLY),
  openingFloat: required(DataTypes.DECIMAL, 0),
});

Till.associate = ({ Branch }) => {
  Till.belongsTo(Branch, { as: 'branch' });
};
