import { DataTypes, fn } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** One change to a batch. `refId` names the document that caused it. */
export const StockMove = defineModel('StockMove', {
  id: { ...key(DataTypes.BIGINT), autoIncrement: true },
  batchId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  delta: required(DataTypes.INTEGER),
  quarantineDelta: required(DataTypes.INTEGER, 0),
  looseDelta: required(DataTypes.INTEGER, 0),
  quarantineLooseDelta: required(DataTypes.INTEGER, 0),
  packSize: optional(DataTypes.INTEGER),
  value: required(DataTypes.DECIMAL(24, 4)),
  reason: required(DataTypes.TEXT),
  kind: optional(DataTypes.TEXT),
  refId: optional(DataTypes.UUID),
  note: optional(DataTypes.TEXT),
  membershipId: optional(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

StockMove.associate = ({ Branch, Membership, Product, StockBatch }) => {
  StockMove.belongsTo(StockBatch, { as: 'batch' });
  StockMove.belongsTo(Branch, { as: 'branch' });
  StockMove.belongsTo(Product, { as: 'product' });
  StockMove.belongsTo(Membership, { as: 'membership' });
};
