import Big from 'big.js';
import { Refusal } from '../errors.js';
import { exactMoney, sumOf, toMoney } from '../money.js';

/** Rounds the running total and gives its steps, so that the parts add up to the rounded whole. */
const roundInTurn = (amounts, currency) => {
  let total = Big(0);
  return amounts.map(amount => {
    const before = toMoney(total, currency);
    total = total.plus(amount);
    return Big(toMoney(total, currency)).minus(before);
  });
};

// An invoice rounds its tax once for each rate, so all of it sent back is credited to the cent.
const asCharged = (lines, currency) => {
  const nets = roundInTurn(
    lines.map(line => line.value),
    currency,
  );
  const taxesByRate = [...new Set(lines.map(line => Number(line.taxRate)))].map(rate =>
    roundInTurn(
      lines.map((line, index) =>
        Number(line.taxRate) === rate ? nets[index].times(rate).div(100) : 0,
      ),
      currency,
    ),
  );
  return nets.map((net, index) => ({ net, tax: sumOf(taxesByRate.map(taxes => taxes[index])) }));
};

const asAgreed = (lines, credit, currency) => {
  const charged = asCharged(lines, currency);
  const totals = charged.map(({ net, tax }) => net.plus(tax));
  const most = sumOf(totals);
  if (most.lt(exactMoney(credit, currency, 'credit'))) {
    throw new Refusal(
      'suppliers.creditTooHigh',
      { most: most.toNumber(), currency },
      { field: 'credit' },
    );
  }
  if (most.eq(credit)) {
    return charged;
  }
  const shares = totals.map(total => total.times(credit).div(most));
  return roundInTurn(shares, currency).map((total, index) => {
    const net = Big(toMoney(total.times(100).div(Big(lines[index].taxRate).plus(100)), currency));
    return { net, tax: total.minus(net) };
  });
};

/**
 * The credit note for `{value, taxRate}` lines: its `net`, `tax` and `total`, and the `lines` with their part of each.
 * It gives back what they cost, unless the supplier agreed to a lower `credit`, which includes tax.
 */
export const creditFor = ({ lines, credit }, currency) => {
  const parts = credit ? asAgreed(lines, credit, currency) : asCharged(lines, currency);
  const figuresOf = some => {
    const net = sumOf(some.map(part => part.net));
    const tax = sumOf(some.map(part => part.tax));
    return {
      net: toMoney(net, currency),
      tax: toMoney(tax, currency),
      total: toMoney(net.plus(tax), currency),
    };
  };
  return {
    ...figuresOf(parts),
    lines: lines.map((line, index) => ({ ...line, ...figuresOf([parts[index]]) })),
  };
};
