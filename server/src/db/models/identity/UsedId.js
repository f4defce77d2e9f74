import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** An id that a client has created something with, and a hash of what it asked for. */
export const UsedId = defineModel('UsedId', {
  id: uuidKey(),
  fingerprint: required(DataTypes.BLOB),
});
