import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** The units of one batch that are set aside for an order. */
export const HeldLot = defineModel('HeldLot', {
  orderId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  packedQty: optional(DataTypes.INTEGER),
  packedLooseQty: required(DataTypes.INTEGER, 0),
});

HeldLot.associate = ({ Order, StockBatch }) => {
  HeldLot.belongsTo(Order, { as: 'order' });
  HeldLot.belongsTo(StockBatch, { as: 'batch' });
};
