import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A pharmacy business. Individuals see its `publicName`: the last name that the operator approved. */
export const Tenant = defineModel('Tenant', {
  id: uuidKey(),
  name: required(DataTypes.TEXT),
  country: required(DataTypes.TEXT),
  currency: required(DataTypes.TEXT),
  pricesIncludeTax: required(DataTypes.BOOLEAN, true),
  // The smallest coin, or null if cash is not rounded.
  cashRounding: optional(DataTypes.DECIMAL),
  deliveryEnabled: required(DataTypes.BOOLEAN, false),
  locationSecurity: required(DataTypes.BOOLEAN, false),
  shiftsEnabled: required(DataTypes.BOOLEAN, false),
  programsEnabled: required(DataTypes.ARRAY(DataTypes.TEXT), []),
  discountLimitPercent: required(DataTypes.DECIMAL, 10),
  idleLockMinutes: required(DataTypes.INTEGER, 10),
  prescriptionMonths: required(DataTypes.INTEGER, 6),
  controlledPrescriptionDays: required(DataTypes.INTEGER, 28),
  accountCodes: required(DataTypes.JSONB, {}),
  taxNumber: optional(DataTypes.TEXT),
  licenceNumber: optional(DataTypes.TEXT),
  receiptFooter: optional(DataTypes.TEXT),
  approvedAt: optional(DataTypes.DATE),
  approvedName: optional(DataTypes.TEXT),
  publicName: generated(DataTypes.TEXT),
  closedAt: optional(DataTypes.DATE),
  createdAt: required(DataTypes.DATE, fn('now')),
});

Tenant.associate = ({ Branch, Membership }) => {
  Tenant.hasMany(Branch, { as: 'branches', foreignKey: 'tenantId' });
  Tenant.hasMany(Membership, { as: 'memberships', foreignKey: 'tenantId' });
};
