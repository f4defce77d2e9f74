import { MINUTE_MS } from '@ambervial/domain/time';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { Text } from '../../src/components';
import { DeviceContext } from '../../src/hooks/useDevice';
import { WorkspaceContext } from '../../src/hooks/useWorkspace';
import i18n from '../../src/i18n';
import { SessionContext } from '../../src/redux/SessionContext';
import { openStore } from '../../src/redux/store';
import IdleLock from '../../src/screens/signedIn/workspaces/IdleLock';
import { createClientContext } from '../support/clientContext';

const membership = { id: 'till', tenant: { idleLockMinutes: 5 } };
const profile = { fullName: 'Ada', hasPassword: true, hasPin: true };

const PERSONAL = { sessionId: 'session', profile, memberships: [membership] };
const TILL = { ...PERSONAL, membership };
const ROLE_ENDED = { ...PERSONAL, memberships: [] };

const listeners = new Set();
let context;
let opened;

beforeEach(() => {
  context = createClientContext();
  AppState.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const appIn = workspace => (
  <I18nextProvider i18n={i18n}>
    <DeviceContext value={context.device}>
      <SessionContext value={context}>
        <Provider store={opened.store}>
          <WorkspaceContext value={workspace}>
            <IdleLock isPersonal={!workspace.membership}>
              <Text>Warfarin</Text>
            </IdleLock>
          </WorkspaceContext>
        </Provider>
      </SessionContext>
    </DeviceContext>
  </I18nextProvider>
);

const start = async workspace => {
  opened = await openStore(context);
  render(appIn(workspace));
};

const quit = async () => {
  screen.unmount();
  await opened.persistor.flush();
};

const startOnWorkTablet = async workspace => {
  await start(TILL);
  await quit();
  await start(workspace);
};

const setAppState = state => act(() => listeners.forEach(listener => listener(state)));

/** No timer runs while an app is suspended or closed. */
const skip = minutes => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

const leaveFor = minutes => {
  setAppState('inactive');
  setAppState('background');
  skip(minutes);
  setAppState('active');
};

const inView = () => ['Locked', 'Warfarin'].filter(text => screen.queryByText(text));

test('time in the background adds up, and the till is locked the moment that it returns', async () => {
  await start(TILL);
  leaveFor(3);
  expect(inView()).toEqual(['Warfarin']);
  leaveFor(2);
  expect(inView()).toEqual(['Locked']);
});

test('setting the clock back from outside the app, or restarting it, lifts no lock', async () => {
  await start(TILL);
  leaveFor(5);
  leaveFor(-5);
  expect(inView()).toEqual(['Locked']);

  await quit();
  await start(TILL);
  expect(inView()).toEqual(['Locked']);
});

test('on a tablet that is never used for work, the personal space stays open', async () => {
  await start(PERSONAL);
  leaveFor(60);
  expect(inView()).toEqual(['Warfarin']);
});

describe('on a work tablet, the personal space', () => {
  test('locks after time in the background', async () => {
    await startOnWorkTablet(PERSONAL);
    leaveFor(4);
    expect(inView()).toEqual(['Warfarin']);
    leaveFor(1);
    expect(inView()).toEqual(['Locked']);
  });

  test('locks after time with the app closed', async () => {
    await startOnWorkTablet(PERSONAL);
    await quit();
    skip(5);
    await start(PERSONAL);
    expect(inView()).toEqual(['Locked']);
  });

  test('stays locked when the last role ends', async () => {
    await startOnWorkTablet(PERSONAL);
    leaveFor(5);
    screen.rerender(appIn(ROLE_ENDED));
    expect(inView()).toEqual(['Locked']);
  });

  test('still locks after the last role has ended', async () => {
    await startOnWorkTablet(PERSONAL);
    screen.rerender(appIn(ROLE_ENDED));
    leaveFor(10);
    expect(inView()).toEqual(['Locked']);
  });

  test('of someone with neither PIN nor password offers only to sign out', async () => {
    await startOnWorkTablet({ ...PERSONAL, profile: { fullName: 'Ada' } });
    leaveFor(5);
    expect(inView()).toEqual(['Locked']);
    expect(screen.getByRole('button')).toHaveAccessibleName('Sign out');
  });
});
