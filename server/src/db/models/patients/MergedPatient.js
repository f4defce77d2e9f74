import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** All that is left of a merged record: its id, which leads to the record that stayed. */
export const MergedPatient = defineModel('MergedPatient', {
  id: key(DataTypes.UUID),
  patientId: required(DataTypes.UUID),
});

MergedPatient.associate = ({ Patient }) => {
  MergedPatient.belongsTo(Patient, { as: 'patient' });
};
