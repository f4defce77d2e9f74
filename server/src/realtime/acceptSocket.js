import { SignedOut } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { CLOSE_CODES, HEARTBEAT_MS } from '@ambervial/domain/socketProtocol';
import { workFor } from '../currentCaller.js';
import { checkToken } from '../features/identity/caller/checkToken.js';
import { countAsWaiting, limitMessages, sendEvent } from './socketLimits.js';

const TOKEN_WAIT_MS = 5000;

// The first message is {"token": "…"} or the bare token.
const tokenIn = message => {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return String(message);
  }
};

const keepAlive = socket => {
  const silence = setTimeout(() => socket.terminate(), 3 * HEARTBEAT_MS);
  const pings = setInterval(() => socket.ping(), HEARTBEAT_MS);
  socket.on('pong', () => silence.refresh());
  // Apps cannot see protocol pings, so they send a message and wait for this answer.
  socket.on('message', () => sendEvent(socket, { type: 'pong' }));
  socket.once('close', () => {
    clearTimeout(silence);
    clearInterval(pings);
  });
};

/** Signs a new socket in by its first message, and keeps it in `socketsByPerson` while it is open. */
export const acceptSocket = (socket, address, socketsByPerson) => {
  limitMessages(socket);
  const stopWaiting = countAsWaiting(socket, address);
  const waiting = setTimeout(() => socket.close(CLOSE_CODES.tryAgain), TOKEN_WAIT_MS);
  socket.on('error', () => socket.close());
  socket.once('close', () => clearTimeout(waiting));

  const register = caller => {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const { id, sessionId } = caller.person;
    const sessions = socketsByPerson.get(id) ?? new Map();
    if (sessions.size >= LIMITS.socketsPerPerson) {
      socket.close(CLOSE_CODES.tooMany, `At most ${LIMITS.socketsPerPerson} sockets per person`);
      return;
    }
    socketsByPerson.set(id, sessions.set(socket, sessionId));
    socket.once(
      'close',
      () => sessions.delete(socket) && sessions.size === 0 && socketsByPerson.delete(id),
    );
    stopWaiting();
    keepAlive(socket);
    sendEvent(socket, { type: 'ready' });
  };
  const refuse = error =>
    socket.close(error instanceof SignedOut ? CLOSE_CODES.signedOut : CLOSE_CODES.tryAgain);

  socket.once('message', message => {
    clearTimeout(waiting);
    const token = tokenIn(message);
    workFor({ key: token, load: 'call' }, () => checkToken({ token, address })).then(
      register,
      refuse,
    );
  });
};
