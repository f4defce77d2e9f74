import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** What went back from one batch. `value` is what left the stock, and `net` and `tax` what is credited for it. */
export const SupplierReturnLine = defineModel('SupplierReturnLine', {
  supplierReturnId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER),
  packSize: required(DataTypes.INTEGER),
  value: required(DataTypes.DECIMAL),
  taxRate: required(DataTypes.DECIMAL),
  net: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  deliveryId: optional(DataTypes.UUID),
});

SupplierReturnLine.associate = ({ Delivery, StockBatch, SupplierReturn }) => {
  SupplierReturnLine.belongsTo(SupplierReturn, { as: 'supplierReturn' });
  SupplierReturnLine.belongsTo(StockBatch, { as: 'batch' });
  SupplierReturnLine.belongsTo(Delivery, { as: 'delivery' });
};
