import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** What a delivery, or a correction of it, charged at one tax rate. Amounts are signed, and a row never changes. */
export const DeliveryCharge = defineModel('DeliveryCharge', {
  id: uuidKey(),
  deliveryId: required(DataTypes.UUID),
  correctionId: optional(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  supplierId: required(DataTypes.UUID),
  businessDate: required(DataTypes.DATEONLY),
  taxRate: required(DataTypes.DECIMAL),
  net: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  at: required(DataTypes.DATE),
});

DeliveryCharge.associate = ({ Branch, Delivery, DeliveryCorrection, Supplier }) => {
  DeliveryCharge.belongsTo(Delivery, { as: 'delivery' });
  DeliveryCharge.belongsTo(DeliveryCorrection, { as: 'correction' });
  DeliveryCharge.belongsTo(Branch, { as: 'branch' });
  DeliveryCharge.belongsTo(Supplier, { as: 'supplier' });
};
