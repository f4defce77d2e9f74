import { once } from 'node:events';
import WebSocket from 'ws';
import { publish } from '../../src/realtime/publish.js';
import { testServer } from './testServer.js';
import { eventually } from './waiting.js';

export const connectSocket = async ({ token, headers, url = testServer.url }) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, { headers });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  return socket;
};

/** Listens on /ws as a client's person. */
export const listenAs = async client => {
  const socket = await connectSocket(client);
  const events = [];
  socket.on('message', message => events.push(JSON.parse(message)));

  /** Waits for an event of this type and takes it. */
  const next = async type => {
    const event = await eventually(() => events.find(candidate => candidate.type === type));
    return events.splice(events.indexOf(event), 1)[0];
  };

  /** Takes everything published so far. Events keep their order, so a marker shows when all have come. */
  const drain = async () => {
    await publish({ type: 'marker' }, { profileIds: [client.profileId] });
    await next('marker');
    return events.splice(0);
  };

  await next('ready');
  return { socket, next, drain };
};
