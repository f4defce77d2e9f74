import { DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Branch = defineModel('Branch', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  address: optional(DataTypes.TEXT),
  phone: optional(DataTypes.TEXT),
  hours: optional(DataTypes.TEXT),
  timeZone: required(DataTypes.TEXT),
  lat: optional(DataTypes.DOUBLE),
  lng: optional(DataTypes.DOUBLE),
  radiusM: required(DataTypes.INTEGER, 150),
  deliveryRadiusM: required(DataTypes.INTEGER, 5000),
  participating: required(DataTypes.BOOLEAN, true),
  labelSize: required(DataTypes.TEXT, '70x36'),
  createdAt: required(DataTypes.DATE, fn('now')),
});

Branch.associate = ({ FormerTimeZone, Tenant }) => {
  Branch.belongsTo(Tenant, { as: 'tenant' });
  Branch.hasMany(FormerTimeZone, { as: 'formerTimeZones', foreignKey: 'branchId' });

  // The branches that individuals may see and order from.
  Branch.addScope('listed', {
    where: { participating: true },
    include: [
      { model: Tenant, as: 'tenant', where: { approvedAt: { [Op.ne]: null }, closedAt: null } },
    ],
  });
};
