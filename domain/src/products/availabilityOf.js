const FEW_UNITS = 5;

/** All that a customer learns of a branch's stock. */
export const availabilityOf = ({ sellable, sellableLoose, sellLoose }) => {
  if (sellable === 0 && !(sellLoose && sellableLoose > 0)) {
    return 'out';
  }
  return sellable <= FEW_UNITS ? 'low' : 'in_stock';
};
