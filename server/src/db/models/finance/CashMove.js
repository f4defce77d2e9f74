import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Cash put into a shift's drawer or taken out of it, which is neither earned nor spent. */
export const CashMove = defineModel('CashMove', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  shiftId: required(DataTypes.UUID),
  direction: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  reason: required(DataTypes.TEXT),
  cancelsId: optional(DataTypes.UUID),
  businessDate: required(DataTypes.DATEONLY),
  tillDate: optional(DataTypes.DATEONLY),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

CashMove.associate = ({ Branch, Membership, Shift }) => {
  CashMove.belongsTo(Branch, { as: 'branch' });
  CashMove.belongsTo(Shift, { as: 'shift' });
  CashMove.belongsTo(Membership, { as: 'membership' });
  CashMove.belongsTo(CashMove, { as: 'cancels' });
};
