import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Supplier = defineModel('Supplier', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  contact: optional(DataTypes.TEXT),
  terms: optional(DataTypes.TEXT),
  phone: optional(DataTypes.TEXT),
  email: optional(DataTypes.TEXT),
  address: optional(DataTypes.TEXT),
  daysToPay: optional(DataTypes.INTEGER),
  archived: required(DataTypes.BOOLEAN, false),
});

Supplier.associate = ({ Tenant }) => {
  Supplier.belongsTo(Tenant, { as: 'tenant' });
};
