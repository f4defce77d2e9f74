import { DataTypes } from 'sequelize';
import { defineModel, key, optional } from '../../defineModel.js';

/** A synced reading that the person deleted, so that a later sync does not bring it back. */
export const DiscardedRecord = defineModel('DiscardedRecord', {
  profileId: key(DataTypes.UUID),
  externalId: key(DataTypes.TEXT),
  syncedAs: optional(DataTypes.TEXT),
});

DiscardedRecord.associate = ({ Profile }) => {
  DiscardedRecord.belongsTo(Profile, { as: 'profile' });
};
