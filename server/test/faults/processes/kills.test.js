import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { openBusyShop } from '../support/busyShop.js';
import { startProcess } from './startProcess.js';

const KILLS = 20;

withServer();

test('a server killed 20 times while tills sell loses no sale and repeats none', async context => {
  const shop = await openBusyShop();
  let kills = 0;
  let interrupted = 0;

  while (kills < KILLS) {
    // Starting takes most of the time, so two start together.
    for (const server of await Promise.all([startProcess(context), startProcess(context)])) {
      const killAfter = shop.acknowledged.length + (kills % 5);
      interrupted += await shop.sellDuring(server, async () => {
        await eventually(() => shop.acknowledged.length > killAfter);
        await server.stop('SIGKILL');
      });
      kills += 1;
    }
  }

  assert.ok(interrupted >= KILLS, `only ${interrupted} sales were interrupted`);
  await shop.checkBooks();
});
