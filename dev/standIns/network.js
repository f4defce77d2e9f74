import { surroundings } from './surroundings';

export const network = {
  isOnline: () => navigator.onLine && !surroundings.get().offline,
  subscribe: listener => {
    const subscription = new AbortController();
    window.addEventListener('online', listener, { signal: subscription.signal });
    window.addEventListener('offline', listener, { signal: subscription.signal });
    subscription.signal.onabort = surroundings.subscribe(
      changes => 'offline' in changes && listener(),
    );
    return () => subscription.abort();
  },
};

/** The browser's own socket, which also drops when the pretend network does. */
export class Socket extends WebSocket {
  constructor(url) {
    super(url);
    const dropIfOffline = () => network.isOnline() || this.close();
    this.addEventListener('open', () => setTimeout(dropIfOffline));
    this.addEventListener('close', network.subscribe(dropIfOffline));
  }
}
