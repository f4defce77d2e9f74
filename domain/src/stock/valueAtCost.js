import Big from 'big.js';

export const valueAtCost = ({ qty, costPrice }) => Big(costPrice).times(qty);
