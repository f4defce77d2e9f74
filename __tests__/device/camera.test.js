import { act, renderAsync, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { camera } from '../../src/device/camera';
import { hardware } from './support/nitroCamera';

jest.mock('react-native-nitro-modules', () => require('./support/nitroCamera').nitro);
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, mkdir: jest.fn(), mv: jest.fn() },
}));
jest.mock('../../src/device/camera/useCodeOutput', () => ({
  useCodeOutput: (...given) =>
    jest
      .requireActual(`../../src/device/camera/useCodeOutput.${require('react-native').Platform.OS}`)
      .useCodeOutput(...given),
}));

const { Scanner, Viewfinder, usePermission } = camera;
const PACK = '010501234567890010A1\u001d17281231';

const onScan = jest.fn();
const onUnavailable = jest.fn();

const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const openScanner = () => renderAsync(<Scanner onScan={onScan} onUnavailable={onUnavailable} />);

beforeEach(() => {
  jest.clearAllMocks();
  hardware.reset();
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('the scanner gives a code whole, and passes over one that it could not read', async () => {
    await openScanner();
    hardware.show('data-matrix', undefined);
    hardware.show('data-matrix', PACK);

    expect(onScan.mock.calls).toEqual([[PACK]]);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test.each(['ean-8', 'ean-13', 'upc-e', 'code-128'])('it looks for %s', async format => {
    await openScanner();
    hardware.show(format, '50123452');

    expect(onScan).toHaveBeenCalledWith('50123452');
  });

  test('a redraw does not restart the camera, and closing stops it', async () => {
    await openScanner();
    const onLaterScan = jest.fn();
    await screen.rerenderAsync(<Scanner onScan={onLaterScan} onUnavailable={() => {}} />);
    hardware.show('data-matrix', PACK);

    expect(onLaterScan).toHaveBeenCalledWith(PACK);
    expect(hardware).toMatchObject({ timesConfigured: 1, isRunning: true });
    await screen.unmountAsync();
    expect(hardware.isRunning).toBe(false);
  });

  test('a photo is a JPEG, upright as the screen is, among the session’s files', async () => {
    const ref = createRef();
    await renderAsync(<Viewfinder ref={ref} onUnavailable={onUnavailable} />);
    const photo = await ref.current.takePhoto();
    const [taken, kept] = BlobUtil.fs.mv.mock.lastCall;

    expect(taken).toBe('/tmp/new photo.jpeg');
    expect(hardware.outputs.at(-1).outputOrientation).toBe(hardware.orientations.interface);
    expect(kept).toMatch(/^\/cache\/session\/.+\.jpg$/);
    expect(photo).toEqual({ uri: `file://${kept}`, name: 'photo.jpg', type: 'image/jpeg' });
  });

  test('a tablet with no back camera is reported, once the list has had time to load', async () => {
    hardware.backCamera = undefined;
    await openScanner();
    expect(onUnavailable).not.toHaveBeenCalled();

    await settle(3000);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('a camera that will not start is reported', async () => {
    hardware.isBusy = true;
    await openScanner();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  // Android says this while it would still put the question again.
  ['not-determined', 'denied'],
])('the permission is asked for once, and "%s" counts as %s', async (answer, permission) => {
  hardware.answer = answer;
  const { result } = renderHook(usePermission);
  expect(result.current).toBe('asking');

  await settle();
  expect([result.current, hardware.timesAsked]).toEqual([permission, 1]);
});

test('a permission given in the settings counts on coming back', async () => {
  hardware.answer = 'denied';
  const { result } = renderHook(usePermission);
  await settle();
  hardware.permission = 'authorized';
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));

  expect(result.current).toBe('granted');
});
