import { LIMITS } from '@ambervial/domain/limits';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import { WebSocketServer } from 'ws';
import { log } from '../log.js';
import { acceptSocket } from './acceptSocket.js';
import { sessionsIn } from './audience.js';
import { listen } from './listen.js';
import { sendEvent } from './socketLimits.js';

export const startRealtime = async (config, server, throughExpress) => {
  const socketsByPerson = new Map();
  const mayUpgrade = request => !config.httpsOnly || throughExpress(request).secure;
  const sockets = new WebSocketServer({
    server,
    path: '/ws',
    verifyClient: ({ req }, decide) => decide(mayUpgrade(req), 422, 'Use wss://'),
    maxPayload: LIMITS.socketFrameBytes,
    maxFragments: LIMITS.socketFragments,
    // One read can hold ten thousand messages, and other calls get their turn between them.
    allowSynchronousEvents: false,
    closeTimeout: 1000,
  });
  sockets.on('connection', (socket, request) =>
    acceptSocket(socket, throughExpress(request).ip, socketsByPerson),
  );
  sockets.on('error', error => log.error({ error }, 'socket server failed'));

  // An app that reconnects fetches again what it shows, which makes up for any lost event.
  const reconnectAll = () => sockets.clients.forEach(socket => socket.close(CLOSE_CODES.restart));

  const deliver = async payload => {
    const { event, audience } = JSON.parse(payload);
    for (const session of socketsByPerson.size > 0 ? await sessionsIn(audience) : []) {
      socketsByPerson
        .get(session.profileId)
        ?.forEach((sessionId, socket) => sessionId === session.id && sendEvent(socket, event));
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
