import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import WebSocket, { WebSocketServer } from 'ws';
import { sendEvent } from '../../src/realtime/socketLimits.js';
import { createPerson } from '../support/people.js';
import { newAddress } from '../support/signingIn.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

const testServer = withServer();

const openSilentSocket = async headers => {
  const socket = new WebSocket(`${testServer.url.replace('http', 'ws')}/ws`, { headers });
  await once(socket, 'open');
  return socket;
};

const FLOODS = {
  'empty messages': socket => socket.send(''),
  pings: socket => socket.ping(),
  pongs: socket => socket.pong(),
  'empty fragments': socket => socket.send('', { fin: false }),
};

for (const [name, send] of Object.entries(FLOODS)) {
  test(`a flood of ${name} closes its own socket, signed in or not`, async () => {
    const person = await createPerson();
    const bystander = await listenAs(person);
    const sockets = [(await listenAs(person)).socket, await openSilentSocket()];

    const closings = sockets.map(socket => once(socket, 'close'));
    sockets.forEach(socket => Array.from({ length: 300 }, () => send(socket)));
    const [[signedIn], [stranger]] = await Promise.all(closings);

    assert.equal(signedIn, 1008);
    // A stranger's first message is taken for a token, whose refusal may come first.
    assert.ok([1008, 4401].includes(stranger));
    await person.patch('/me', { fullName: 'Ada Obi' });
    await bystander.next('me.updated');
  });
}

test('messages up to the limit are answered, and the next is told the limit', async () => {
  const { socket, next } = await listenAs(await createPerson());
  for (let sent = 1; sent < LIMITS.socketMessagesPerMinute; sent += 1) {
    socket.send('ping');
    await once(socket, 'message');
  }
  await next('pong');
  socket.send('ping');
  assert.equal(String((await once(socket, 'close'))[1]), 'At most 120 messages a minute');
});

test('sockets that never sign in make room for their neighbours', async () => {
  const headers = { 'X-Forwarded-For': newAddress() };
  const person = (await createPerson()).with({ headers });
  const earlier = await listenAs(person);
  const oldestClosed = once(await openSilentSocket(headers), 'close');
  const silent = await Promise.all(
    Array.from({ length: LIMITS.waitingSocketsPerAddress }, () => openSilentSocket(headers)),
  );

  assert.equal((await oldestClosed)[0], 1006);
  const later = await listenAs(person);
  await person.patch('/me', { fullName: 'Ada Obi' });
  await Promise.all([earlier.next('me.updated'), later.next('me.updated')]);
  silent.forEach(socket => socket.terminate());
});

test('a client that never reads is dropped before its events fill the memory', async context => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  context.after(() => server.close(client.terminate()));
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  client.pause();

  const event = { type: 'a'.repeat(8000) };
  let mostUnread = 0;
  for (let sent = 0; sent < 5000; sent += 1) {
    sendEvent(socket, event);
    mostUnread = Math.max(mostUnread, socket.bufferedAmount);
  }
  assert.notEqual(socket.readyState, socket.OPEN);
  assert.ok(mostUnread < 2 * LIMITS.socketUnreadBytes);
});
