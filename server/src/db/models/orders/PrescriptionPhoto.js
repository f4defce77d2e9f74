import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** One page of a prescription: a customer's, on their order, or the pharmacy's, on file. */
export const PrescriptionPhoto = defineModel(
  'PrescriptionPhoto',
  {
    id: uuidKey(),
    orderId: optional(DataTypes.UUID),
    profileId: optional(DataTypes.UUID),
    prescriptionId: optional(DataTypes.UUID),
    image: required(DataTypes.BLOB),
    fingerprint: generated(DataTypes.BLOB),
    width: required(DataTypes.INTEGER),
    height: required(DataTypes.INTEGER),
    createdAt: required(DataTypes.DATE, fn('clock_timestamp')),
  },
  { tableName: 'prescriptions', defaultScope: { attributes: { exclude: ['image'] } } },
);

PrescriptionPhoto.associate = ({ Order, Prescription, Profile }) => {
  PrescriptionPhoto.belongsTo(Prescription, { as: 'prescription' });
  PrescriptionPhoto.belongsTo(Order, { as: 'order' });
  PrescriptionPhoto.belongsTo(Profile, { as: 'profile' });
};
