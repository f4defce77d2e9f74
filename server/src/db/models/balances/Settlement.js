import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The part of a credit that pays a charge. */
export const Settlement = defineModel('Settlement', {
  id: { ...key(DataTypes.BIGINT), autoIncrement: true },
  chargeId: required(DataTypes.BIGINT),
  creditId: required(DataTypes.BIGINT),
  amount: required(DataTypes.DECIMAL),
});

Settlement.associate = ({ BalanceEntry }) => {
  Settlement.belongsTo(BalanceEntry, { as: 'charge' });
  Settlement.belongsTo(BalanceEntry, { as: 'credit' });
};
