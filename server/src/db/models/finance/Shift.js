import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** One person's time at a drawer, from its float to its count. */
export const Shift = defineModel('Shift', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  tillDate: required(DataTypes.DATEONLY),
  openingFloat: required(DataTypes.DECIMAL),
  floatSource: required(DataTypes.TEXT, 'drawer'),
  soldBefore: required(DataTypes.DECIMAL, 0),
  startedAt: required(DataTypes.DATE, fn('clock_timestamp')),
  endedAt: optional(DataTypes.DATE),
  countedBy: optional(DataTypes.UUID),
  countedCash: optional(DataTypes.DECIMAL),
  note: optional(DataTypes.TEXT),
});

Shift.associate = ({ Branch, CashMove, Membership, ShiftCorrection }) => {
  Shift.belongsTo(Branch, { as: 'branch' });
  Shift.belongsTo(Membership, { as: 'membership' });
  Shift.belongsTo(Membership, { as: 'counter', foreignKey: 'countedBy' });
  Shift.hasMany(CashMove, { as: 'cashMoves', foreignKey: 'shiftId' });
  Shift.hasMany(ShiftCorrection, { as: 'corrections', foreignKey: 'shiftId' });
};
