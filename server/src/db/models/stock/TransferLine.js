import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** What left one of the sender's batches, and the `value` that it left with. */
export const TransferLine = defineModel('TransferLine', {
  transferId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  value: required(DataTypes.DECIMAL(24, 4)),
  receivedQty: optional(DataTypes.INTEGER),
  receivedLooseQty: optional(DataTypes.INTEGER),
});

TransferLine.associate = ({ StockBatch, Transfer }) => {
  TransferLine.belongsTo(Transfer, { as: 'transfer' });
  TransferLine.belongsTo(StockBatch, { as: 'batch' });
};
