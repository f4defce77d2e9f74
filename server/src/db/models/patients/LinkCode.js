import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The latest code with which a person may have a pharmacy's record linked to their account. */
export const LinkCode = defineModel('LinkCode', {
  profileId: key(DataTypes.UUID),
  codeHash: required(DataTypes.BLOB),
  expiresAt: required(DataTypes.DATE),
  used: required(DataTypes.BOOLEAN, false),
});

LinkCode.associate = ({ Profile }) => {
  LinkCode.belongsTo(Profile, { as: 'profile' });
};
