import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** An interaction that a pharmacy adds to the reference. `a` sorts before `b`. */
export const OwnPair = defineModel('OwnPair', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  a: required(DataTypes.TEXT),
  b: required(DataTypes.TEXT),
  severity: required(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  createdAt: required(DataTypes.DATE, fn('now')),
});

OwnPair.associate = ({ Tenant }) => {
  OwnPair.belongsTo(Tenant, { as: 'tenant' });
};
