import { netOf } from './quantity.js';

// What a move did to a batch, each as a signed quantity.

export const onHandChangeOf = move =>
  netOf({ qty: move.delta, looseQty: move.looseDelta }, move.packSize);

export const quarantineChangeOf = move =>
  netOf({ qty: move.quarantineDelta, looseQty: move.quarantineLooseDelta }, move.packSize);
