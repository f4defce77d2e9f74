import { branchIdsOf } from '@ambervial/domain/branchReach';
import { roleCan } from '@ambervial/domain/roles';
import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Something that a person shares with a branch's pharmacists. The row lasts only as long as the sharing. */
export const Consent = defineModel('Consent', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  subject: required(DataTypes.TEXT),
  sharedAt: required(DataTypes.DATE, fn('now')),
  // `order_details` are a copy of the allergies, medicines and results, made for one order.
  orderId: optional(DataTypes.UUID),
  content: optional(DataTypes.JSON),
  // `readings` and `medicines` are shared for a program, and are read as they stand.
  enrollmentId: optional(DataTypes.UUID),
  patientId: optional(DataTypes.UUID),
});

/** What a member of staff may read of people's own data. For anyone but a pharmacist that is nothing. */
Consent.givenTo = staff =>
  Consent.within({ branchId: roleCan(staff.role, 'read', 'followUp') ? branchIdsOf(staff) : [] });

Consent.associate = ({ Branch, Enrollment, Order, Patient, Profile }) => {
  Consent.belongsTo(Profile, { as: 'profile' });
  Consent.belongsTo(Branch, { as: 'branch' });
  Consent.belongsTo(Order, { as: 'order' });
  Consent.belongsTo(Enrollment, { as: 'enrollment' });
  Consent.belongsTo(Patient, { as: 'patient' });
};
