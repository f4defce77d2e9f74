import { branchIdsOf } from '@ambervial/domain/branchReach';
import { DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A customer's order, or a dispensing, which has a `dispenserId`. It gets its `number` and `submittedAt` when it is sent. */
export const Order = defineModel('Order', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  // The account that sees the order, and the record of whoever the medicine is for.
  profileId: optional(DataTypes.UUID),
  patientId: optional(DataTypes.UUID),
  dispenserId: optional(DataTypes.UUID),
  number: optional(DataTypes.INTEGER),
  status: required(DataTypes.TEXT, 'draft'),
  version: required(DataTypes.INTEGER, 1),
  fulfilment: required(DataTypes.TEXT),
  deliveryLat: optional(DataTypes.DOUBLE),
  deliveryLng: optional(DataTypes.DOUBLE),
  deliveryNote: optional(DataTypes.TEXT),
  total: required(DataTypes.DECIMAL),
  // The pharmacy's settings when the order was sent. The total includes tax either way.
  pricesIncludeTax: required(DataTypes.BOOLEAN, true),
  cashRounding: optional(DataTypes.DECIMAL),
  createdAt: required(DataTypes.DATE, fn('now')),
  submittedAt: optional(DataTypes.DATE),
  statusAt: required(DataTypes.DATE, fn('now')),
  unseenBadNews: required(DataTypes.BOOLEAN, false),
  // Whom the customer says it is for: `self`, or an `other` with this name and birth date.
  recipient: optional(DataTypes.TEXT),
  recipientName: optional(DataTypes.TEXT),
  recipientDob: optional(DataTypes.DATEONLY),
});

/** A customer's own orders, or those sent to the staff's branches. */
Order.visibleTo = ({ person, staff }) =>
  staff
    ? Order.within({ branchId: branchIdsOf(staff), submittedAt: { [Op.ne]: null } })
    : Order.ofPerson(person);

Order.associate = models => {
  const foreignKey = 'orderId';
  Order.belongsTo(models.Tenant, { as: 'tenant' });
  Order.belongsTo(models.Branch, { as: 'branch' });
  Order.belongsTo(models.Profile, { as: 'profile' });
  Order.belongsTo(models.Patient, { as: 'patient' });
  Order.belongsTo(models.Membership, { as: 'dispenser' });
  Order.hasMany(models.OrderLine, { as: 'lines', foreignKey });
  Order.hasMany(models.OrderEvent, { as: 'timeline', foreignKey });
  Order.hasMany(models.PrescriptionPhoto, { as: 'prescriptions', foreignKey });
  Order.hasMany(models.HeldLot, { as: 'heldLots', foreignKey });
  Order.hasMany(models.Look, { as: 'healthDetailsViews', foreignKey });
  Order.hasOne(models.Consent, { as: 'healthDetails', foreignKey });
  Order.hasOne(models.Thread, { as: 'thread', foreignKey });
  Order.hasOne(models.DoorPayments, { as: 'door', foreignKey });
  Order.hasOne(models.Sale, { as: 'sale', foreignKey });
};
