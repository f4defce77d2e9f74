import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The units of a product that an order was promised. */
export const Reservation = defineModel('Reservation', {
  orderId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
});

Reservation.associate = ({ Branch, Order, Product }) => {
  Reservation.belongsTo(Order, { as: 'order' });
  Reservation.belongsTo(Product, { as: 'product' });
  Reservation.belongsTo(Branch, { as: 'branch' });
};
