import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** What a return, or a change to it, credited to a branch at one tax rate. Amounts are signed, and a row never changes. */
export const ReturnCredit = defineModel('ReturnCredit', {
  id: uuidKey(),
  supplierReturnId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  businessDate: required(DataTypes.DATEONLY),
  taxRate: required(DataTypes.DECIMAL),
  net: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
});

ReturnCredit.associate = ({ Branch, SupplierReturn }) => {
  ReturnCredit.belongsTo(SupplierReturn, { as: 'supplierReturn' });
  ReturnCredit.belongsTo(Branch, { as: 'branch' });
};
