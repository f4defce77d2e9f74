import Big from 'big.js';
import { sumOf } from '../money.js';

/** Adds up charges of the same supplier and tax rate, and drops those that come to nothing. */
export const sumCharges = charges => {
  const keyOf = ({ supplierId, taxRate }) => `${supplierId} ${Number(taxRate)}`;
  return [...new Map(charges.map(charge => [keyOf(charge), charge]))]
    .map(([key, { supplierId, taxRate }]) => {
      const alike = charges.filter(charge => keyOf(charge) === key);
      const sum = name => sumOf(alike.map(charge => charge[name])).toFixed();
      return { supplierId, taxRate, net: sum('net'), tax: sum('tax') };
    })
    .filter(({ net, tax }) => Number(net) !== 0 || Number(tax) !== 0)
    .sort((one, other) => one.taxRate - other.taxRate);
};

/** The charges that take what was `charged` so far to what the delivery now comes to. */
export const chargesToAdd = (charged, { supplierId, taxes }) =>
  sumCharges([
    ...charged.map(old => ({ ...old, net: Big(old.net).neg(), tax: Big(old.tax).neg() })),
    ...taxes.map(rate => ({ ...rate, supplierId })),
  ]);
