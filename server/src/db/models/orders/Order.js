import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Order = defineModel('Order', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  profileId: optional(DataTypes.UUID),
  number: optional(DataTypes.INTEGER),
  status: required(DataTypes.TEXT, 'draft'),
  version: required(DataTypes.INTEGER, 1),
  fulfilment: required(DataTypes.TEXT),
  deliveryLat: optional(DataTypes.DOUBLE),
  deliveryLng: optional(DataTypes.DOUBLE),
  deliveryNote: optional(DataTypes.TEXT),
  total: required(DataTypes.DECIMAL),
  createdAt: required(DataTypes.DATE, fn('now')),
  submittedAt: optional(DataTypes.DATE),
  statusAt: required(DataTypes.DATE, fn('now')),
  lines: optional(DataTypes.JSON),
  unseenBadNews: required(DataTypes.BOOLEAN, false),
});

Order.associate = ({ Branch, OrderEvent, OrderLine, PrescriptionPhoto, Profile, Tenant }) => {
  Order.belongsTo(Tenant, { as: 'tenant' });
  Order.belongsTo(Branch, { as: 'branch' });
  Order.belongsTo(Profile, { as: 'profile' });
  Order.hasMany(OrderLine, { as: 'orderLines', foreignKey: 'orderId' });
  Order.hasMany(OrderEvent, { as: 'timeline', foreignKey: 'orderId' });
  Order.hasMany(PrescriptionPhoto, { as: 'prescriptions', foreignKey: 'orderId' });
};
