import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Money that changed hands for a party's balance, or with `cancelsId` and the opposite amount, the undoing of that. */
export const PartyPayment = defineModel('PartyPayment', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  party: required(DataTypes.TEXT),
  partyId: required(DataTypes.UUID),
  amount: required(DataTypes.DECIMAL),
  rounding: required(DataTypes.DECIMAL, 0),
  method: required(DataTypes.TEXT),
  reference: optional(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  cancelsId: optional(DataTypes.UUID),
  businessDate: required(DataTypes.DATEONLY),
  tillDate: optional(DataTypes.DATEONLY),
  shiftId: optional(DataTypes.UUID),
  inClosedCount: required(DataTypes.BOOLEAN, false),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

PartyPayment.associate = ({ Branch, Membership }) => {
  PartyPayment.belongsTo(Branch, { as: 'branch' });
  PartyPayment.belongsTo(Membership, { as: 'membership' });
  PartyPayment.hasOne(PartyPayment, { as: 'cancellation', foreignKey: 'cancelsId' });
};
