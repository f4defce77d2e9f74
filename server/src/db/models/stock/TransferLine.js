import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

export const TransferLine = defineModel('TransferLine', {
  transferId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  receivedQty: optional(DataTypes.INTEGER),
});

TransferLine.associate = ({ StockBatch, Transfer }) => {
  TransferLine.belongsTo(Transfer, { as: 'transfer' });
  TransferLine.belongsTo(StockBatch, { as: 'batch' });
};
