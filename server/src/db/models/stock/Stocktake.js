import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Stocktake = defineModel('Stocktake', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  status: required(DataTypes.TEXT, 'open'),
  openedBy: required(DataTypes.UUID),
  openedAt: required(DataTypes.DATE, fn('clock_timestamp')),
  closedBy: optional(DataTypes.UUID),
  closedAt: optional(DataTypes.DATE),
  varianceValue: optional(DataTypes.DECIMAL),
  version: required(DataTypes.INTEGER, 1),
});

Stocktake.associate = ({ Branch, Membership, StocktakeLine }) => {
  Stocktake.belongsTo(Branch, { as: 'branch' });
  Stocktake.belongsTo(Membership, { as: 'opener', foreignKey: 'openedBy' });
  Stocktake.belongsTo(Membership, { as: 'closer', foreignKey: 'closedBy' });
  Stocktake.hasMany(StocktakeLine, { as: 'lines', foreignKey: 'stocktakeId' });
};
