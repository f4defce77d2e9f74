import { CLOSE_CODES, HEARTBEAT_MS } from '@ambervial/domain/socketProtocol';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30000;

/** Keeps a socket to /ws open, retrying with backoff. `onReady` fires each time the server accepts the token. */
export const openSocket = ({ Socket, apiUrl, token, onEvent, onReady, onSignedOut }) => {
  let socket;
  let heartbeat;
  let retry;
  let failures = 0;

  const close = () => {
    clearInterval(heartbeat);
    clearTimeout(retry);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  };

  const retryLater = () => {
    close();
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS);
    // Spread out, so that a restarted server is not met by every tablet at once.
    retry = setTimeout(connect, longest * (0.5 + Math.random() / 2));
  };

  const connect = () => {
    let heardFromServer = false;
    socket = new Socket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => (code === CLOSE_CODES.signedOut ? onSignedOut() : retryLater());
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      heardFromServer = true;
      if (event.type === 'ready') {
        failures = 0;
        onReady();
      } else if (event.type !== 'pong') {
        onEvent(event);
      }
    };
    heartbeat = setInterval(() => {
      if (!heardFromServer) {
        return retryLater();
      }
      heardFromServer = false;
      return socket.send(JSON.stringify({ type: 'ping' }));
    }, HEARTBEAT_MS);
  };

  connect();
  return {
    close,
    reconnect: () => {
      close();
      connect();
    },
  };
};
