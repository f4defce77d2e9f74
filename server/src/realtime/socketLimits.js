import { LIMITS } from '@ambervial/domain/limits';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import { MINUTE_MS } from '@ambervial/domain/time';
import { networkOf } from '../features/identity/quotas/networkOf.js';

const waitingByNetwork = new Map();

/** Closes a socket that sends too much, pings and pongs included. */
export const limitMessages = socket => {
  const limit = LIMITS.socketMessagesPerMinute;
  let received = 0;
  const minutes = setInterval(() => (received = 0), MINUTE_MS);
  const count = () => {
    received += 1;
    if (received === limit + 1) {
      socket.close(CLOSE_CODES.tooFast, `At most ${limit} messages a minute`);
      // A closing socket would go on reading until the sender agreed to stop.
      socket.pause();
    }
  };
  socket.on('message', count).on('ping', count).on('pong', count);
  socket.once('close', () => clearInterval(minutes));
};

/**
 * Counts a socket among its address's that have not signed in, until it closes or the function that this gives is called.
 * The oldest makes room, so silent sockets keep out no neighbour who signs in at once.
 */
export const countAsWaiting = (socket, address) => {
  const network = networkOf(address);
  const waiting = waitingByNetwork.get(network) ?? new Set();
  waitingByNetwork.set(network, waiting.add(socket));
  if (waiting.size > LIMITS.waitingSocketsPerAddress) {
    const [oldest] = waiting;
    waiting.delete(oldest);
    oldest.terminate();
  }
  const stopWaiting = () =>
    waiting.delete(socket) && waiting.size === 0 && waitingByNetwork.delete(network);
  socket.once('close', stopWaiting);
  return stopWaiting;
};

/** A client that does not read is dropped. When it connects again, it fetches what it missed. */
export const sendEvent = (socket, event) => {
  if (socket.bufferedAmount > LIMITS.socketUnreadBytes) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(JSON.stringify(event));
  }
};
