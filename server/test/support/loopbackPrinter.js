import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readJob } from '../../../dev/standIns/printer/readJob.js';
import { printerOver } from '../../../src/device/printer/printerOver.mjs';

// Left to itself, the reader would download this.
const wasmBinary = readFileSync(
  new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
);
prepareZXingModule({ overrides: { wasmBinary } });

/** The tablet's own adapter, on Node's sockets. */
export const tabletPrinter = printerOver(net);

/** Listens on a free loopback port until the test ends. */
export const listenAsPrinter = async (testContext, onConnection) => {
  const server = net.createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  testContext.after(() => server.close());
  return { server, host: '127.0.0.1', port: server.address().port };
};

/** Sends a job as a tablet does, and gives what a printer makes of the bytes that arrive. */
export const printOut = async (testContext, { data }) => {
  const printer = await listenAsPrinter(testContext);
  const arrived = once(printer.server, 'connection').then(([socket]) => buffer(socket));
  await tabletPrinter.send(printer, data);
  return readJob((await arrived).toString('base64'));
};

export const pictureOf = rows =>
  sharp(
    Uint8Array.from(rows.join(''), dot => (dot === '1' ? 0 : 255)),
    {
      raw: { width: rows[0].length, height: rows.length, channels: 1 },
    },
  ).png();

export const barcodesOn = async page =>
  (await readBarcodes(await pictureOf(page).toBuffer())).map(({ text }) => text);
