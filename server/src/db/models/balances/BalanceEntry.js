import { DataTypes, fn } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/**
 * A line of a party's statement at a branch: a charge if its amount is positive, and a credit if negative.
 * A document's first entry holds in `openAmount` what is not yet settled of it, corrections included.
 */
export const BalanceEntry = defineModel('BalanceEntry', {
  id: { ...key(DataTypes.BIGINT), autoIncrement: true },
  branchId: required(DataTypes.UUID),
  party: required(DataTypes.TEXT),
  partyId: required(DataTypes.UUID),
  kind: required(DataTypes.TEXT),
  documentId: required(DataTypes.UUID),
  isCorrection: required(DataTypes.BOOLEAN, false),
  reference: optional(DataTypes.TEXT),
  date: required(DataTypes.DATEONLY),
  dueDate: required(DataTypes.DATEONLY),
  amount: required(DataTypes.DECIMAL),
  openAmount: required(DataTypes.DECIMAL),
  note: optional(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

BalanceEntry.associate = ({ Branch, Membership, PartyPayment }) => {
  BalanceEntry.belongsTo(Branch, { as: 'branch' });
  BalanceEntry.belongsTo(Membership, { as: 'membership' });
  BalanceEntry.belongsTo(PartyPayment, {
    as: 'payment',
    foreignKey: 'documentId',
    constraints: false,
  });
};
