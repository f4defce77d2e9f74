import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A tablet or network address that a person has signed in from. */
export const KnownSource = defineModel('KnownSource', {
  sourceHash: key(DataTypes.BLOB),
  profileId: required(DataTypes.UUID),
  kind: required(DataTypes.TEXT),
  signedInAt: required(DataTypes.DATE),
});

KnownSource.associate = ({ Profile }) => {
  KnownSource.belongsTo(Profile, { as: 'profile' });
};
