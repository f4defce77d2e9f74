import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A patient's insurance. The insurer pays a `percent` of each sale, or all but the patient's `copay`. */
export const Cover = defineModel('Cover', {
  patientId: key(DataTypes.UUID),
  insurerId: required(DataTypes.UUID),
  memberNo: required(DataTypes.TEXT),
  endsOn: optional(DataTypes.DATEONLY),
  percent: optional(DataTypes.DECIMAL),
  copay: optional(DataTypes.DECIMAL),
  version: required(DataTypes.INTEGER),
});

Cover.associate = ({ Insurer, Patient }) => {
  Cover.belongsTo(Patient, { as: 'patient' });
  Cover.belongsTo(Insurer, { as: 'insurer' });
};
