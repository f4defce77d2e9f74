import { createFakeSocket } from '../../dev/fakeSocket';
import { openSocket } from '../../src/api/socket';

const connect = () => {
  const server = createFakeSocket();
  const app = { onEvent: jest.fn(), onReady: jest.fn(), onSignedOut: jest.fn() };
  openSocket({ Socket: server.Socket, apiUrl: 'https://server.test', token: 'secret', ...app });
  server.accept();
  return { server, app };
};

afterEach(() => jest.clearAllTimers());

test('the token goes in the first message, not the address, and events are passed on', () => {
  const { server, app } = connect();
  server.orderUpdated('one', 'ready');
  server.messageCreated('thread', 'hello');

  expect(server.sockets).toMatchObject([
    { url: 'wss://server.test/ws', sent: [{ token: 'secret' }] },
  ]);
  expect(app.onEvent.mock.calls.flat()).toEqual([
    { type: 'order.updated', orderId: 'one', status: 'ready' },
    { type: 'message.created', threadId: 'thread', messageId: 'hello' },
  ]);
});

test('retries wait longer after each failure, up to half a minute, and a reconnection is reported', () => {
  const { server, app } = connect();
  const waits = Array.from({ length: 10 }, () => {
    const droppedAt = Date.now();
    server.drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  server.accept();

  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[4]).toBeGreaterThanOrEqual(4000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30000);
  expect(app.onReady).toHaveBeenCalledTimes(2);
});

test('a socket that stops answering the heartbeat is replaced', () => {
  const { server } = connect();
  jest.advanceTimersByTime(20000);
  server.emit({ type: 'pong' });
  jest.advanceTimersByTime(39000);
  expect(server.sockets).toHaveLength(1);

  jest.advanceTimersByTime(1500);
  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('a refused token signs the person out', () => {
  const { server, app } = connect();
  server.drop(4401);
  expect(app.onSignedOut).toHaveBeenCalledTimes(1);
});
