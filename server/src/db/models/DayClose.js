import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const DayClose = sequelize.define('DayClose', {
  id: { type: DataTypes.UUID, primaryKey: true },
  branchId: DataTypes.UUID,
  date: DataTypes.DATEONLY,
  firstDate: DataTypes.DATEONLY,
  openingFloat: DataTypes.DECIMAL,
  methods: DataTypes.JSONB,
  expectedCash: DataTypes.DECIMAL,
  countedCash: DataTypes.DECIMAL,
  diff: DataTypes.DECIMAL,
  note: DataTypes.TEXT,
  membershipId: DataTypes.UUID,
  at: DataTypes.DATE,
});
