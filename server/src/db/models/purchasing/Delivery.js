import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Goods that a supplier brought, with their invoice, as they stand after any corrections. */
export const Delivery = defineModel('Delivery', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  supplierId: required(DataTypes.UUID),
  purchaseOrderId: optional(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  status: required(DataTypes.TEXT, 'booked'),
  version: required(DataTypes.INTEGER, 1),
  invoiceNo: optional(DataTypes.TEXT),
  invoiceDate: required(DataTypes.DATEONLY),
  dueDate: required(DataTypes.DATEONLY),
  discount: required(DataTypes.DECIMAL),
  net: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  countsAsPaid: required(DataTypes.BOOLEAN, false),
  membershipId: optional(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

Delivery.associate = models => {
  Delivery.belongsTo(models.Tenant, { as: 'tenant' });
  Delivery.belongsTo(models.Branch, { as: 'branch' });
  Delivery.belongsTo(models.Supplier, { as: 'supplier' });
  Delivery.belongsTo(models.PurchaseOrder, { as: 'purchaseOrder' });
  Delivery.belongsTo(models.Membership, { as: 'membership' });
  Delivery.hasMany(models.DeliveryLine, { as: 'lines', foreignKey: 'deliveryId' });
  Delivery.hasMany(models.DeliveryCorrection, { as: 'corrections', foreignKey: 'deliveryId' });
  Delivery.hasMany(models.DeliveryCharge, { as: 'charges', foreignKey: 'deliveryId' });
};
