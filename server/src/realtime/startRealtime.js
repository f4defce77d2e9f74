import { LIMITS } from '@ambervial/domain/limits';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import { WebSocketServer } from 'ws';
import { log } from '../log.js';
import { acceptSocket } from './acceptSocket.js';
import { sessionsIn } from './audience.js';
import { listen } from './listen.js';

export const startRealtime = async (config, server, mayUpgrade) => {
  const socketsByPerson = new Map();
  const sockets = new WebSocketServer({
    server,
    path: '/ws',
    verifyClient: ({ req }, decide) => decide(mayUpgrade(req), 422, 'Use wss://'),
    maxPayload: LIMITS.socketFrameBytes,
    closeTimeout: 1000,
  });
  sockets.on('connection', socket => acceptSocket(socket, socketsByPerson));
  sockets.on('error', error => log.error({ error }, 'socket server failed'));

  // An app that reconnects fetches again what it shows, which makes up for any lost event.
  const reconnectAll = () => sockets.clients.forEach(socket => socket.close(CLOSE_CODES.restart));

  const deliver = async payload => {
    const { event, audience } = JSON.parse(payload);
    for (const session of socketsByPerson.size > 0 ? await sessionsIn(audience) : []) {
      socketsByPerson
        .get(session.profileId)
        ?.forEach(
          (sessionId, socket) => sessionId === session.id && socket.send(JSON.stringify(event)),
        );
    }
  };

  let deliveries = Promise.resolve();
  const listener = await listen(config.databaseUrl, {
    onPayload: payload => {
      deliveries = deliveries.then(() => deliver(payload)).catch(reconnectAll);
    },
    onRestored: reconnectAll,
  });

  return {
    stop: async () => {
      sockets.close();
      await listener.stop();
      await deliveries;
      reconnectAll();
    },
  };
};
