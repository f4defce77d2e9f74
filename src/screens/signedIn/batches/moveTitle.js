import { onHandChangeOf, quarantineChangeOf } from '@ambervial/domain/stock/moveChanges';

const bringsIn = move =>
  [onHandChangeOf(move), quarantineChangeOf(move)].some(({ qty, looseQty }) => qty + looseQty > 0);

const titleKeyOf = ({ document, kind, reason }) => {
  if (reason === 'adjust' && document?.type === 'delivery') {
    return 'inventory.move.explained';
  }
  return kind && reason !== 'supplier_return'
    ? `inventory.kind.${kind}`
    : `inventory.move.${document?.type ?? reason}`;
};

export const moveTitle = (t, move) =>
  t(titleKeyOf(move), {
    number: move.document?.number,
    context: bringsIn(move) ? 'in' : move.reason,
  });
