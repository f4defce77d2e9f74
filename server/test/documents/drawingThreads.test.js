import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workFor } from '../../src/currentCaller.js';
import { PAGE_NUMBERS } from '../../src/documents/houseStyle.js';
import { drawnPdf, pdfReply } from '../../src/documents/pdfReply.js';
import { pdfText } from '../support/pdfText.js';

// A document whose drawing keeps its thread busy until `gate[0]` is set.
const HELD_UP = `data:text/javascript,export default gate => (Atomics.wait(gate, 0, 0), { content: 'Long' })`;

test('a long document holds up neither the event loop nor a receipt, and a backlog waits for others', async () => {
  const gate = new Int32Array(new SharedArrayBuffer(4));
  const drawn = [];
  const draw = (key, name, drawing) =>
    workFor({ key }, () => drawnPdf(name, drawing)).then(() => drawn.push(name));
  const long = [
    draw('chain', 'first order', { drawnBy: HELD_UP, input: gate }),
    draw('chain', 'second order', { input: { content: 'Order' } }),
    draw('kiosk', 'day close', { input: { content: 'Day close' } }),
  ];

  await draw('chain', 'receipt', { input: { content: 'Receipt' }, isShort: true });
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
  await Promise.all(long);
  assert.deepEqual(drawn, ['receipt', 'first order', 'day close', 'second order']);
});

test('a footer numbers the pages', async () => {
  const { content } = await pdfReply('test.pdf', {
    content: ['One', { text: 'Two', pageBreak: 'before' }],
    footer: { columns: [`Page ${PAGE_NUMBERS.page} of ${PAGE_NUMBERS.pages}`] },
  });
  assert.match(await pdfText(content), /One\s+Page 1 of 2\s+Two\s+Page 2 of 2/);
});
