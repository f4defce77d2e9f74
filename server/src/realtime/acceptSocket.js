import { LIMITS } from '@ambervial/domain/limits';
import { CLOSE_CODES, HEARTBEAT_MS } from '@ambervial/domain/socketProtocol';
import { findCaller } from '../features/identity/caller/queries.js';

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
  socket.on('message', () => socket.send(JSON.stringify({ type: 'pong' })));
  socket.once('close', () => {
    clearTimeout(silence);
    clearInterval(pings);
  });
};

/** Signs a new socket in by its first message, and keeps it in `socketsByPerson` while it is open. */
export const acceptSocket = (socket, socketsByPerson) => {
  const waiting = setTimeout(() => socket.close(CLOSE_CODES.tryAgain), TOKEN_WAIT_MS);
  socket.on('error', () => socket.close());
  socket.once('close', () => clearTimeout(waiting));

  const register = caller => {
    if (!caller || socket.readyState !== socket.OPEN) {
      return socket.close(CLOSE_CODES.signedOut);
    }
    const { id, sessionId } = caller.person;
    const sessions = socketsByPerson.get(id) ?? new Map();
    if (sessions.size >= LIMITS.socketsPerPerson) {
      return socket.close(
        CLOSE_CODES.tooMany,
        `At most ${LIMITS.socketsPerPerson} sockets per person`,
      );
    }
    socketsByPerson.set(id, sessions.set(socket, sessionId));
    socket.once(
      'close',
      () => sessions.delete(socket) && sessions.size === 0 && socketsByPerson.delete(id),
    );
    keepAlive(socket);
    return socket.send(JSON.stringify({ type: 'ready' }));
  };

  socket.once('message', message => {
    clearTimeout(waiting);
    findCaller(tokenIn(message)).then(register, () => socket.close(CLOSE_CODES.tryAgain));
  });
};
