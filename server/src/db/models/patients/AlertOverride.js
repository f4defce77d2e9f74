import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A pharmacist's reason for supplying the medicine `name` despite an alert about `otherName`. */
export const AlertOverride = defineModel('AlertOverride', {
  id: uuidKey(),
  patientId: required(DataTypes.UUID),
  orderId: optional(DataTypes.UUID),
  saleId: optional(DataTypes.UUID),
  key: required(DataTypes.TEXT),
  kind: required(DataTypes.TEXT),
  name: required(DataTypes.TEXT),
  otherName: optional(DataTypes.TEXT),
  reason: required(DataTypes.TEXT),
  at: required(DataTypes.DATE, fn('now')),
});

AlertOverride.associate = ({ Order, Patient, Sale }) => {
  AlertOverride.belongsTo(Patient, { as: 'patient' });
  AlertOverride.belongsTo(Order, { as: 'order' });
  AlertOverride.belongsTo(Sale, { as: 'sale' });
};
