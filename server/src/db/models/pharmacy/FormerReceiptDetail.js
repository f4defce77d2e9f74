import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** What receipts used to show for one `field` of a pharmacy or a branch, such as its address. */
export const FormerReceiptDetail = defineModel('FormerReceiptDetail', {
  id: uuidKey(),
  ownerId: required(DataTypes.UUID),
  field: required(DataTypes.TEXT),
  value: optional(DataTypes.TEXT),
  usedUntil: required(DataTypes.DATE),
});
