import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const RefundLine = defineModel('RefundLine', {
  refundId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
});

RefundLine.associate = ({ Product, Refund }) => {
  RefundLine.belongsTo(Refund, { as: 'refund' });
  RefundLine.belongsTo(Product, { as: 'product' });
};
