import { DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Session = defineModel(
  'Session',
  {
    id: uuidKey(),
    profileId: required(DataTypes.UUID),
    tokenHash: required(DataTypes.BLOB),
    deviceName: optional(DataTypes.TEXT),
    createdAt: required(DataTypes.DATE, fn('now')),
    expiresAt: required(DataTypes.DATE),
  },
  {
    defaultScope: { attributes: { exclude: ['tokenHash'] } },
    scopes: {
      live: { where: { expiresAt: { [Op.gt]: fn('now') } } },
      expired: { where: { expiresAt: { [Op.lte]: fn('now') } } },
    },
  },
);

Session.associate = ({ Profile }) => {
  Session.belongsTo(Profile, { as: 'profile' });
};
