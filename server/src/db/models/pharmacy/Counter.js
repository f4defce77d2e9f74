import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The last number given out in one of a pharmacy’s series, such as its orders. */
export const Counter = defineModel('Counter', {
  tenantId: key(DataTypes.UUID),
  series: key(DataTypes.TEXT),
  value: required(DataTypes.INTEGER),
});

Counter.associate = ({ Tenant }) => {
  Counter.belongsTo(Tenant, { as: 'tenant' });
};
