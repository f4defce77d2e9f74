import { DataTypes } from 'sequelize';
import { required } from '../../defineModel.js';

/** An amount of tablets or millilitres. It is stored exactly, and read as a number rather than as text. */
export const unitCount = (name, defaultValue) => ({
  ...required(DataTypes.DECIMAL, defaultValue),
  get() {
    const stored = this.getDataValue(name);
    return stored === null ? null : Number(stored);
  },
});

export const optionalUnitCount = (name, defaultValue) => ({
  ...unitCount(name, defaultValue),
  allowNull: true,
});
