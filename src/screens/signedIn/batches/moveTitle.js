import { onHandChangeOf, quarantineChangeOf } from '@ambervial/domain/stock/moveChanges';

const bringsIn = move =>
  [onHandChangeOf(move), quarantineChangeOf(move)].some(({ qty, looseQty }) => qty + looseQty > 0);

export const moveTitle = (t, move) => {
  const { document, kind, reason } = move;
  const isNamedByKind = kind && document?.type !== 'supplierReturn';
  return t(
    isNamedByKind ? `inventory.kind.${kind}` : `inventory.move.${document?.type ?? reason}`,
    {
      number: document?.number,
      context: bringsIn(move) ? 'in' : reason,
    },
  );
};
