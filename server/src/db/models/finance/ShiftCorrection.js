import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A change to a shift's float or count, which keeps what was first entered. */
export const ShiftCorrection = defineModel('ShiftCorrection', {
  id: uuidKey(),
  shiftId: required(DataTypes.UUID),
  figure: required(DataTypes.TEXT),
  formerAmount: required(DataTypes.DECIMAL),
  amount: required(DataTypes.DECIMAL),
  floatSource: optional(DataTypes.TEXT),
  reason: required(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

ShiftCorrection.associate = ({ Membership, Shift }) => {
  ShiftCorrection.belongsTo(Shift, { as: 'shift' });
  ShiftCorrection.belongsTo(Membership, { as: 'membership' });
};
