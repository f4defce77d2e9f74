import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** An insurer's share of a sale, from the till to its answer. It changes only under the lock of the insurer's balance. */
export const ClaimLine = defineModel('ClaimLine', {
  saleId: key(DataTypes.UUID),
  insurerId: key(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  date: required(DataTypes.DATEONLY),
  // Net of refunds.
  amount: required(DataTypes.DECIMAL),
  claimId: optional(DataTypes.UUID),
  // What the insurer agrees to pay, or null until it answers.
  paid: optional(DataTypes.DECIMAL),
  rest: optional(DataTypes.TEXT),
  // The documents that carry the rest on the insurer's statement and on the patient's.
  restId: optional(DataTypes.UUID),
  rebillId: optional(DataTypes.UUID),
  reason: optional(DataTypes.TEXT),
  version: required(DataTypes.INTEGER, 1),
});

ClaimLine.associate = ({ Claim, Insurer, Sale }) => {
  ClaimLine.belongsTo(Sale, { as: 'sale' });
  ClaimLine.belongsTo(Insurer, { as: 'insurer' });
  ClaimLine.belongsTo(Claim, { as: 'claim' });
};
