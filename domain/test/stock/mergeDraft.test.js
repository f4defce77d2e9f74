import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeDraft } from '../../src/procurement/mergeDraft.js';

const draftOf = (quantities, details) => ({
  supplierId: 'northline',
  note: null,
  lines: Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    qty,
    unitCost: '1.00',
  })),
  ...details,
});

test('two edits of a draft keep each one’s added, changed and removed lines', () => {
  const merged = mergeDraft({
    seen: draftOf({ iron: 1, zinc: 1, gauze: 1, tape: 1 }),
    stored: draftOf({ iron: 100, zinc: 1, tape: 1, soap: 2 }, { supplierId: 'southline' }),
    typed: draftOf({ iron: 1, zinc: 7, gauze: 1, balm: 3 }, { note: 'Before noon' }),
  });

  assert.deepEqual(
    merged,
    draftOf(
      { iron: 100, zinc: 7, balm: 3, soap: 2 },
      { supplierId: 'southline', note: 'Before noon' },
    ),
  );
});

test('a line that both changed shows as it is stored', () => {
  const stored = draftOf({ iron: 100 });

  assert.deepEqual(
    mergeDraft({ seen: draftOf({ iron: 10 }), stored, typed: draftOf({ iron: 12 }) }),
    stored,
  );
});
