import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Supplier = defineModel('Supplier', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  contact: optional(DataTypes.TEXT),
  terms: optional(DataTypes.TEXT),
});

Supplier.associate = ({ Tenant }) => {
  Supplier.belongsTo(Tenant, { as: 'tenant' });
};
