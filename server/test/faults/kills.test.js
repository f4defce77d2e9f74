import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openBusyShop } from './support/busyShop.js';
import { startProcess } from './support/processes.js';

const KILLS = 20;

withServer();

test('a server killed 20 times while tills sell loses no sale and repeats none', async context => {
  const shop = await openBusyShop();
  let interrupted = 0;

  for (let kill = 0; kill < KILLS; kill += 1) {
    const server = await startProcess(context);
    const soldBefore = shop.acknowledged.length;
    interrupted += await shop.sellDuring(server, async () => {
      await eventually(() => shop.acknowledged.length > soldBefore + (kill % 5));
      await server.stop('SIGKILL');
    });
  }

  assert.ok(interrupted >= KILLS, `only ${interrupted} sales were interrupted`);
  await shop.checkBooks(await startProcess(context));
});
