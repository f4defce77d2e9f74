import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** What left a batch with a delivery, and the `value` that it left with. */
export const DispatchedLot = defineModel('DispatchedLot', {
  orderId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER),
  value: required(DataTypes.DECIMAL(24, 4)),
});

DispatchedLot.associate = ({ Order, StockBatch }) => {
  DispatchedLot.belongsTo(Order, { as: 'order' });
  DispatchedLot.belongsTo(StockBatch, { as: 'batch' });
};
