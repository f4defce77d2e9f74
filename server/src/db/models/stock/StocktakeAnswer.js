import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** How many of a later move's units a count already allows for. */
export const StocktakeAnswer = defineModel('StocktakeAnswer', {
  stocktakeId: key(DataTypes.UUID),
  moveId: key(DataTypes.BIGINT),
  allowedQty: required(DataTypes.INTEGER),
  allowedLooseQty: required(DataTypes.INTEGER, 0),
});

StocktakeAnswer.associate = ({ StockMove, Stocktake }) => {
  StocktakeAnswer.belongsTo(Stocktake, { as: 'stocktake' });
  StocktakeAnswer.belongsTo(StockMove, { as: 'move' });
};
