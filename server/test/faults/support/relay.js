import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and a service that it uses. `cut` drops every connection, and new ones until `mend`. */
export const startRelay = async (context, serviceUrl, defaultPort) => {
  const address = new URL(serviceUrl);
  const service = { host: address.hostname, port: address.port || defaultPort };
  const sockets = new Set();
  let isCut = false;

  const relay = createServer({ noDelay: true }, socket => {
    if (isCut) {
      socket.resetAndDestroy();
    } else {
      sockets.add(socket);
      pipeline(socket, connect({ ...service, noDelay: true }), socket, () =>
        sockets.delete(socket),
      );
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  context.after(() => relay.close());

  address.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: address.href,
    cut: () => {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    mend: () => {
      isCut = false;
    },
  };
};
