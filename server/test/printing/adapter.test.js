import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { listenAsPrinter, tabletPrinter } from '../support/loopbackPrinter.js';

test('jobs reach a printer one at a time, in order', async t => {
  const events = [];
  const printer = await listenAsPrinter(t, socket => {
    events.push('open');
    socket.on('data', data => events.push(String(data))).on('end', () => events.push('end'));
  });

  await Promise.all(['one', 'two'].map(job => tabletPrinter.send(printer, btoa(job))));

  assert.deepEqual(events, ['open', 'one', 'end', 'open', 'two', 'end']);
});

test('a printer that is off is unreachable, and gets only the next job once it is on', async t => {
  const received = [];
  const printer = await listenAsPrinter(t, socket =>
    socket.on('data', data => received.push(String(data))),
  );
  await once(printer.server.close(), 'close');
  await assert.rejects(tabletPrinter.send(printer, btoa('one')), { code: 'printing.unreachable' });

  await once(printer.server.listen(printer.port, printer.host), 'listening');
  await tabletPrinter.send(printer, btoa('two'));
  assert.deepEqual(received, ['two']);
});

test('a printer that drops a long job is reported as interrupted', async t => {
  const printer = await listenAsPrinter(t, socket =>
    socket.once('data', () => socket.resetAndDestroy()),
  );
  const longerThanBuffers = Buffer.alloc(32e6).toString('base64');

  await assert.rejects(tabletPrinter.send(printer, longerThanBuffers), {
    code: 'printing.interrupted',
  });
});
