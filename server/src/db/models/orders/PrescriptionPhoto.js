import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, required, uuidKey } from '../../defineModel.js';

/** One page of the prescription that came with an order. */
export const PrescriptionPhoto = defineModel(
  'PrescriptionPhoto',
  {
    id: uuidKey(),
    orderId: required(DataTypes.UUID),
    profileId: required(DataTypes.UUID),
    image: required(DataTypes.BLOB),
    fingerprint: generated(DataTypes.BLOB),
    width: required(DataTypes.INTEGER),
    height: required(DataTypes.INTEGER),
    createdAt: required(DataTypes.DATE, fn('clock_timestamp')),
  },
  { tableName: 'prescriptions', defaultScope: { attributes: { exclude: ['image'] } } },
);

PrescriptionPhoto.associate = ({ Order, Profile }) => {
  PrescriptionPhoto.belongsTo(Order, { as: 'order' });
  PrescriptionPhoto.belongsTo(Profile, { as: 'profile' });
};
