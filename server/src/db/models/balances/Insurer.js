import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Insurer = defineModel('Insurer', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  // The number by which the insurer knows the pharmacy.
  providerNo: optional(DataTypes.TEXT),
  phone: optional(DataTypes.TEXT),
  email: optional(DataTypes.TEXT),
  address: optional(DataTypes.TEXT),
  archived: required(DataTypes.BOOLEAN, false),
});

Insurer.associate = ({ Tenant }) => {
  Insurer.belongsTo(Tenant, { as: 'tenant' });
};
