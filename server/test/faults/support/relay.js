import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/**
 * Stands between a server and a service that it uses. Until `mend`, `cut` drops every connection,
 * and `freeze` keeps them open and passes nothing on.
 */
export const startRelay = async (context, serviceUrl, defaultPort) => {
  const address = new URL(serviceUrl);
  const service = { host: address.hostname, port: address.port || defaultPort };
  const sockets = new Set();
  let isCut = false;
  let heldBack;
  let marker;
  const stalled = new Set();

  const valve = socket =>
    new Transform({
      transform: (chunk, encoding, pass) => {
        if (marker && chunk.includes(marker)) {
          stalled.add(socket);
        }
        const release = () => pass(null, stalled.has(socket) ? undefined : chunk);
        return heldBack ? heldBack.push(release) : release();
      },
    });

  const relay = createServer({ noDelay: true }, socket => {
    if (isCut) {
      socket.resetAndDestroy();
    } else {
      sockets.add(socket);
      pipeline(
        socket,
        valve(socket),
        connect({ ...service, noDelay: true }),
        valve(socket),
        socket,
        () => sockets.delete(socket),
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
    freeze: () => {
      heldBack = [];
    },
    /** Passes nothing more on a connection from the moment that `text` is sent on it. Gives the Set of those. */
    stallAt: text => {
      marker = text;
      return stalled;
    },
    mend: () => {
      const passes = heldBack ?? [];
      isCut = false;
      heldBack = undefined;
      passes.forEach(pass => pass());
    },
  };
};
