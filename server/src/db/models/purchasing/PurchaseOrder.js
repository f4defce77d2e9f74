import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const PurchaseOrder = defineModel('PurchaseOrder', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  supplierId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  status: required(DataTypes.TEXT, 'draft'),
  note: optional(DataTypes.TEXT),
  suggestionId: optional(DataTypes.UUID),
  createdAt: required(DataTypes.DATE, fn('clock_timestamp')),
  submittedAt: optional(DataTypes.DATE),
  version: required(DataTypes.INTEGER, 1),
});

PurchaseOrder.associate = ({ Branch, Delivery, PurchaseOrderLine, Supplier, Tenant }) => {
  PurchaseOrder.belongsTo(Tenant, { as: 'tenant' });
  PurchaseOrder.belongsTo(Branch, { as: 'branch' });
  PurchaseOrder.belongsTo(Supplier, { as: 'supplier' });
  PurchaseOrder.hasMany(PurchaseOrderLine, { as: 'lines', foreignKey: 'purchaseOrderId' });
  PurchaseOrder.hasMany(Delivery, { as: 'deliveries', foreignKey: 'purchaseOrderId' });
};
