import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A reading that a pharmacist took. A linked person has a copy among their measurements, with the same id. */
export const CounterReading = defineModel('CounterReading', {
  id: uuidKey(),
  patientId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  type: required(DataTypes.TEXT),
  value1: required(DataTypes.DOUBLE),
  value2: optional(DataTypes.DOUBLE),
  unit: required(DataTypes.TEXT),
  pulse: optional(DataTypes.INTEGER),
  meal: optional(DataTypes.TEXT),
  takenAt: required(DataTypes.DATE),
  recordedAt: required(DataTypes.DATE, fn('now')),
});

CounterReading.associate = ({ Branch, Membership, Patient }) => {
  CounterReading.belongsTo(Patient, { as: 'patient' });
  CounterReading.belongsTo(Branch, { as: 'branch' });
  CounterReading.belongsTo(Membership, { as: 'membership' });
};
