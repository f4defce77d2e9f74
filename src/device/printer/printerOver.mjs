import { Refusal } from '@ambervial/domain/errors';
import { Mutex } from 'async-mutex';

const CONNECT_MS = 5000;
// A printer takes bytes only as fast as it prints them.
const SEND_MS = 120000;

const FAILURE_WHILE = { connecting: 'printing.unreachable', sending: 'printing.interrupted' };

const deliver = (tcp, { host, port }, data) =>
  new Promise((resolve, reject) => {
    let stage = 'connecting';
    const socket = tcp.createConnection({ host, port, connectTimeout: CONNECT_MS });

    const finish = () => {
      socket.destroy();
      return stage === 'sent' ? resolve() : reject(new Refusal(FAILURE_WHILE[stage]));
    };
    const endOnceWritten = error => {
      if (error) {
        finish();
      } else {
        stage = 'sent';
        socket.end();
        socket.setTimeout(CONNECT_MS);
      }
    };

    socket.setTimeout(CONNECT_MS);
    socket.on('connect', () => {
      if (!socket.destroyed) {
        stage = 'sending';
        socket.setTimeout(SEND_MS);
        socket.write(data, 'base64', endOnceWritten);
      }
    });
    ['error', 'timeout', 'close'].forEach(event => socket.on(event, finish));
  });

/** Reaches network printers through `tcp`, which has the interface of Node's `net`. */
export const printerOver = tcp => {
  // Most printers take one connection at a time.
  const queues = {};

  return {
    send: (address, data) => {
      queues[address.host] ??= new Mutex();
      return queues[address.host].runExclusive(() => deliver(tcp, address, data));
    },
  };
};
