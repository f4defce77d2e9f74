import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A line of a controlled product's register at a branch. Its `party` is a supplier, a patient or another branch. */
export const RegisterEntry = defineModel('RegisterEntry', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  kind: required(DataTypes.TEXT),
  units: required(DataTypes.BIGINT),
  balance: required(DataTypes.BIGINT),
  countedUnits: optional(DataTypes.INTEGER),
  productName: required(DataTypes.TEXT),
  lots: required(DataTypes.ARRAY(DataTypes.TEXT), []),
  party: optional(DataTypes.TEXT),
  address: optional(DataTypes.TEXT),
  prescriber: optional(DataTypes.TEXT),
  collectedBy: optional(DataTypes.TEXT),
  idChecked: optional(DataTypes.BOOLEAN),
  suppliedBy: optional(DataTypes.TEXT),
  witnessName: optional(DataTypes.TEXT),
  witnessId: optional(DataTypes.UUID),
  reason: optional(DataTypes.TEXT),
  correctsNumber: optional(DataTypes.INTEGER),
  refId: optional(DataTypes.UUID),
  saleId: optional(DataTypes.UUID),
  membershipId: optional(DataTypes.UUID),
  staffName: optional(DataTypes.TEXT),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

RegisterEntry.associate = ({ Branch, Sale }) => {
  RegisterEntry.belongsTo(Branch, { as: 'branch' });
  RegisterEntry.belongsTo(Sale, { as: 'sale' });
};
