import { DataTypes } from 'sequelize';
import { defineModel, key, optional } from '../../defineModel.js';

export const DiscardedRecord = defineModel('DiscardedRecord', {
  profileId: key(DataTypes.UUID),
  externalId: key(DataTypes.TEXT),
  syncedAs: optional(DataTypes.TEXT),
});

DiscardedRecord.associate = ({ Profile }) => {
  DiscardedRecord.belongsTo(Profile, { as: 'profile' });
};
