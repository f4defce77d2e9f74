import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** What one line of a completed order brought home, to be added to a medicine's stock there. */
export const HomeTopUp = defineModel(
  'HomeTopUp',
  {
    id: uuidKey(),
    profileId: required(DataTypes.UUID),
    orderId: required(DataTypes.UUID),
    orderedProductId: required(DataTypes.UUID),
    productId: required(DataTypes.UUID),
    units: required(DataTypes.DECIMAL),
    medicineId: optional(DataTypes.UUID),
    addedUnits: optional(DataTypes.DECIMAL),
    dismissed: required(DataTypes.BOOLEAN, false),
    at: required(DataTypes.DATE, fn('now')),
    becameMedicineId: optional(DataTypes.UUID),
    hasPackSize: required(DataTypes.BOOLEAN, true),
  },
  { tableName: 'supplies' },
);

HomeTopUp.associate = ({ Medicine, Order, Product, Profile }) => {
  HomeTopUp.belongsTo(Profile, { as: 'profile' });
  HomeTopUp.belongsTo(Order, { as: 'order' });
  HomeTopUp.belongsTo(Product, { as: 'orderedProduct' });
  HomeTopUp.belongsTo(Product, { as: 'product' });
  HomeTopUp.belongsTo(Medicine, { as: 'medicine' });
  HomeTopUp.belongsTo(Medicine, { as: 'becameMedicine' });
};
