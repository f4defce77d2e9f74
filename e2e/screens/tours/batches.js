import { close, item, press } from '../steps.js';

export default [
  {
    name: 'Open boxes',
    login: 'inventory',
    stops: {
      'Inventory: an open box': [item('Amoxicillin')],
      'Inventory: adjust loose units': [press('inventory.adjust.open')],
      'Inventory: add loose units': [close, press('inventory.opening.open')],
      'Inventory: corrected moves': [close, press('inventory.allMoves')],
      'Inventory: correct a batch': [close, item('V3104'), press('inventory.batchAction.correct')],
      'Inventory: sold-out batches': [close, press('inventory.soldOutBatches')],
    },
  },
];
