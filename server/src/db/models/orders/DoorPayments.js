import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The payments that were entered for a delivery, until its sale takes them over or they move to `paidBack`. */
export const DoorPayments = defineModel('DoorPayments', {
  orderId: key(DataTypes.UUID),
  payments: required(DataTypes.JSONB),
  paidBack: required(DataTypes.JSONB, []),
});

DoorPayments.associate = ({ Order }) => {
  DoorPayments.belongsTo(Order, { as: 'order' });
};
