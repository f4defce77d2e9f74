import { DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const SignInCode = defineModel(
  'SignInCode',
  {
    id: uuidKey(),
    emailHash: required(DataTypes.BLOB),
    codeHash: required(DataTypes.BLOB),
    triesLeft: required(DataTypes.INTEGER),
    expiresAt: required(DataTypes.DATE),
    longCodeHash: optional(DataTypes.BLOB),
    sourceHash: optional(DataTypes.BLOB),
    otherTriesLeft: required(DataTypes.INTEGER),
  },
  {
    scopes: {
      live: { where: { expiresAt: { [Op.gt]: fn('now') } } },
      expired: { where: { expiresAt: { [Op.lte]: fn('now') } } },
    },
  },
);
