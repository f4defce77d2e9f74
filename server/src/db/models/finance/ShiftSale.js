import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The running totals of a shift's cash sales and refunds, for each day that it ran on. */
export const ShiftSale = defineModel('ShiftSale', {
  shiftId: key(DataTypes.UUID),
  tillDate: key(DataTypes.DATEONLY),
  branchId: required(DataTypes.UUID),
  flowCount: required(DataTypes.INTEGER),
  taken: required(DataTypes.DECIMAL),
  refunded: required(DataTypes.DECIMAL),
});

ShiftSale.associate = ({ Shift }) => {
  ShiftSale.belongsTo(Shift, { as: 'shift' });
};
