import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A prescription that the pharmacy holds. `changeReason` says why it was last corrected or cancelled. */
export const Prescription = defineModel(
  'Prescription',
  {
    id: uuidKey(),
    tenantId: required(DataTypes.UUID),
    patientId: required(DataTypes.UUID),
    prescriber: required(DataTypes.TEXT),
    issuedOn: required(DataTypes.DATEONLY),
    validUntil: required(DataTypes.DATEONLY),
    filerId: required(DataTypes.UUID),
    version: required(DataTypes.INTEGER, 1),
    changeReason: optional(DataTypes.TEXT),
    createdAt: required(DataTypes.DATE, fn('now')),
  },
  { tableName: 'filed_prescriptions' },
);

Prescription.associate = ({ Membership, Patient, PrescriptionItem, PrescriptionPhoto, Tenant }) => {
  const foreignKey = 'prescriptionId';
  Prescription.belongsTo(Tenant, { as: 'tenant' });
  Prescription.belongsTo(Patient, { as: 'patient' });
  Prescription.belongsTo(Membership, { as: 'filer' });
  Prescription.hasMany(PrescriptionItem, { as: 'items', foreignKey });
  Prescription.hasMany(PrescriptionPhoto, { as: 'photos', foreignKey });
};
