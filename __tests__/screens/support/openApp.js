import { setTimeout as pause } from 'node:timers/promises';
import { act, renderAsync, screen } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';
import App from '../../../App';
import { createFakeSocket } from '../../../dev/fakeSocket';
import Skeleton from '../../../src/components/states/Skeleton';
import { createMemoryStorage } from '../../support/memoryStorage';

const TABLET = { width: 1280, height: 800, scale: 2, fontScale: 1 };
const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 640, height: 400 } }, persist() {} };

// Redux tells React of an answer on the next frame.
const FRAMES_MS = 20;
const PATIENCE_MS = 30000;

const realFetch = global.fetch;
const traffic = { started: 0, ended: 0 };

global.fetch = async (url, options) => {
  traffic.started += 1;
  try {
    const response = await realFetch(url, options);
    const text = await response.text();
    if (!response.ok) {
      console.error(`${url} answered ${response.status}: ${text}`);
    }
    return { status: response.status, text: async () => text };
  } catch (error) {
    console.error(`${url} failed: ${error.cause ?? error}`);
    throw error;
  } finally {
    traffic.ended += 1;
  }
};

const createDevice = (session, Socket) => ({
  Socket,
  storage: createMemoryStorage(),
  keystore: { read: async () => JSON.stringify(session) },
  network: { isOnline: () => true, subscribe: () => () => {} },
  files: {
    download: async ({ url, headers }) => ({
      ...(await fetch(url, { headers })),
      file: { uri: url },
    }),
  },
  keyboardScanner: { subscribe: () => () => {} },
  location: { locate: async () => ({ problem: 'denied' }) },
  healthStore: { name: 'appleHealth', readableTypes: async () => [] },
  reminders: {
    permission: async () => 'granted',
    prepare: async () => {},
    schedule: async () => {},
    cancel: async () => {},
    ids: async () => ({ waiting: [], shown: [] }),
  },
});

export const hostViews = matches =>
  screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && matches(node));

const screenInView = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation?.replace, {
    deep: false,
  })[0];

const laidOut = new WeakSet();

/** Waits until no call is under way or follows. Jest lays nothing out, so each view is also given a size. */
export const settle = async (deadline = Date.now() + PATIENCE_MS) => {
  const endedBefore = traffic.ended;
  const unsized = hostViews(view => view.props.onLayout && !laidOut.has(view));
  await act(async () => {
    unsized.forEach(view => laidOut.add(view) && view.props.onLayout(LAYOUT));
    await pause(FRAMES_MS);
  });
  const isLoading = !screenInView() || screen.UNSAFE_queryAllByType(Skeleton).length > 0;
  expect(Date.now()).toBeLessThan(deadline);
  if (isLoading || unsized.length > 0 || traffic.started !== endedBefore) {
    await settle(deadline);
  }
};

/** Renders the whole app for a session, or for none. Gives its socket, on which the test plays the server. */
export const openApp = async (apiUrl, session = null) => {
  const socket = createFakeSocket();
  Dimensions.set({ window: TABLET, screen: TABLET });
  await renderAsync(<App device={createDevice(session, socket.Socket)} config={{ apiUrl }} />);
  await settle();
  return socket;
};

/** Shows a screen in place of the one in view. */
export const showScreen = async (name, params) => {
  const { navigation, route } = screenInView().props;
  // With the same key there is no transition to wait for.
  await act(async () => navigation.reset({ routes: [{ key: route.key, name, params }] }));
  await settle();
};
