import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** One medicine of a prescription: `units` at a time, once and then `repeats` times more. What is left is never stored. */
export const PrescriptionItem = defineModel('PrescriptionItem', {
  id: uuidKey(),
  prescriptionId: required(DataTypes.UUID),
  position: required(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  units: required(DataTypes.INTEGER),
  repeats: required(DataTypes.INTEGER, 0),
  daysSupply: optional(DataTypes.INTEGER),
  // It has no dates.
  regimen: optional(DataTypes.JSONB),
  // The patient stops after `daysSupply`.
  isCourse: required(DataTypes.BOOLEAN, false),
  directions: optional(DataTypes.TEXT),
  cancelled: required(DataTypes.BOOLEAN, false),
  // The branch that owes the rest, whenever some is owed.
  owingBranchId: optional(DataTypes.UUID),
  // When a whole supply was promised, there being none in stock.
  promisedAt: optional(DataTypes.DATE),
  // The units that were left when the patient was told of stock, which sets one owing apart from the next.
  toldAtUnitsLeft: optional(DataTypes.INTEGER),
});

PrescriptionItem.associate = ({ Branch, OrderLine, Prescription, Product }) => {
  PrescriptionItem.belongsTo(Prescription, { as: 'prescription' });
  PrescriptionItem.belongsTo(Product, { as: 'product' });
  PrescriptionItem.belongsTo(Branch, { as: 'owingBranch' });
  PrescriptionItem.hasMany(OrderLine, { as: 'orderLines', foreignKey: 'prescriptionItemId' });
};
