import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** What a branch's moves of one UTC day add up to. A day may have several rows. */
export const DailyStockChange = defineModel('DailyStockChange', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  dayStart: required(DataTypes.DATE),
  qty: required(DataTypes.BIGINT),
  looseQty: required(DataTypes.BIGINT, 0),
  value: required(DataTypes.DECIMAL),
});

DailyStockChange.associate = ({ Branch }) => {
  DailyStockChange.belongsTo(Branch, { as: 'branch' });
};
