import { DataTypes, fn, Op } from 'sequelize';
import { sequelize } from '../connection.js';

export const SignInCode = sequelize.define(
  'SignInCode',
  {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    emailHash: { type: DataTypes.BLOB, allowNull: false },
    codeHash: { type: DataTypes.BLOB, allowNull: false },
    longCodeHash: DataTypes.BLOB,
    sourceHash: DataTypes.BLOB,
    triesLeft: { type: DataTypes.INTEGER, allowNull: false },
    otherTriesLeft: { type: DataTypes.INTEGER, allowNull: false },
    expiresAt: { type: DataTypes.DATE, allowNull: false },
  },
  {
    scopes: {
      live: { where: { expiresAt: { [Op.gt]: fn('now') } } },
      expired: { where: { expiresAt: { [Op.lte]: fn('now') } } },
    },
  },
);
