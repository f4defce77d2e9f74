import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Goods that went back to a supplier, and the credit note for them. */
export const SupplierReturn = defineModel('SupplierReturn', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  supplierId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  reason: required(DataTypes.TEXT),
  net: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  agreedCredit: optional(DataTypes.DECIMAL),
  businessDate: required(DataTypes.DATEONLY),
  cancelledOn: optional(DataTypes.DATEONLY),
  cancelReason: optional(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

SupplierReturn.associate = ({ Branch, Membership, Supplier, SupplierReturnLine }) => {
  SupplierReturn.belongsTo(Branch, { as: 'branch' });
  SupplierReturn.belongsTo(Supplier, { as: 'supplier' });
  SupplierReturn.belongsTo(Membership, { as: 'membership' });
  SupplierReturn.hasMany(SupplierReturnLine, { as: 'lines', foreignKey: 'supplierReturnId' });
};
