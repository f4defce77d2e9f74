import { isQuantityChanged, isSubstituted, supplyOf } from '@ambervial/domain/orders/suppliedLines';

const changeTo = line => {
  const { qty } = supplyOf(line);
  if (qty === 0) {
    return 'none';
  }
  if (isQuantityChanged(line)) {
    return 'quantity';
  }
  return isSubstituted(line) ? 'substitute' : qty < line.qty && 'short';
};

/** How the pharmacy's offer differs from what was asked for, in one line. */
export const describeOffer = ({ lines }, t) => {
  const changed = lines.filter(changeTo);
  const [line] = changed;

  return changed.length === 1
    ? t(`orders.card.change.${changeTo(line)}`, { ...line, count: supplyOf(line).qty })
    : t('orders.card.change.several');
};
