import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A count of the drawer, which closes the days from `firstDate` to `date`. */
export const DayClose = defineModel('DayClose', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  date: required(DataTypes.DATEONLY),
  firstDate: required(DataTypes.DATEONLY),
  openingFloat: required(DataTypes.DECIMAL),
  methods: required(DataTypes.JSONB),
  shifts: optional(DataTypes.JSONB),
  expectedCash: required(DataTypes.DECIMAL),
  countedCash: required(DataTypes.DECIMAL),
  diff: required(DataTypes.DECIMAL),
  note: optional(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

DayClose.associate = ({ Branch, Membership }) => {
  DayClose.belongsTo(Branch, { as: 'branch' });
  DayClose.belongsTo(Membership, { as: 'membership' });
};
