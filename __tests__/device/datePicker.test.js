import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { setI18n } from 'react-i18next';
import { NativeModules } from 'react-native';
import DateInput from '../../src/components/form/DateInput';
import IosPicker from '../../src/device/DatePicker.ios';
import { DeviceContext } from '../../src/hooks/useDevice';
import i18n from '../../src/i18n';

jest.mock('../../src/hooks/useWorkspace', () => ({
  useWorkspace: () => ({ profile: { language: 'en', timeZone: 'Africa/Lagos' } }),
}));

const LIBRARY = '../../node_modules/@react-native-community/datetimepicker/src';

// After a journey the system is in a new zone, while Hermes's Date stays in the one where the app started.
const SYSTEM_ZONE = 'Pacific/Marquesas';

const clockOf = (ms, zone = SYSTEM_ZONE) => DateTime.fromMillis(ms, { zone });

/** Android's open dialogs, by native module. */
const dialogs = new Map();

const androidModule = (name, action) => ({
  open: ({ value, timeZoneName }) =>
    new Promise(resolve => {
      const close = answer => dialogs.delete(name) && resolve(answer);
      const clock = clockOf(value, timeZoneName);
      dialogs.set(name, {
        clock,
        set: units => close({ action, timestamp: clock.set(units).toMillis(), utcOffset: 0 }),
        cancel: () => close({ action: 'dismissedAction' }),
      });
    }),
  dismiss: async () => dialogs.get(name)?.cancel(),
});

/** The library's own JavaScript runs, and Jest has to be led to its files for Android. */
const loadAndroidPicker = () => {
  NativeModules.RNCDatePicker = androidModule('date', 'dateSetAction');
  NativeModules.RNCTimePicker = androidModule('time', 'timeSetAction');
  const androidFile = name => () => jest.requireActual(`${LIBRARY}/${name}.android`);
  jest.doMock(`${LIBRARY}/index`, androidFile('DateTimePickerAndroid'));
  jest.doMock(`${LIBRARY}/picker`, androidFile('picker'));
  for (const name of ['datepicker', 'timepicker']) {
    jest.doMock(`${LIBRARY}/${name}`, androidFile(name), { virtual: true });
  }
  return require('../../src/device/DatePicker.android').default;
};

setI18n(i18n);

const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

const PLATFORMS = {
  ios: {
    DatePicker: IosPicker,
    clock: () => clockOf(wheels().props.date, wheels().props.timeZoneName),
    choose: async ({ date, time }) => {
      const timestamp = PLATFORMS.ios
        .clock()
        .set({ ...date, ...time })
        .toMillis();
      fireEvent(wheels(), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
      await fireEventAsync.press(screen.getByText('Done'));
    },
    cancel: () => fireEventAsync.press(screen.getByLabelText('Close')),
    isOpen: () => Boolean(screen.UNSAFE_queryByType('RNDateTimePicker')),
  },
  android: {
    DatePicker: loadAndroidPicker(),
    clock: () => [...dialogs.values()][0].clock,
    choose: async steps => {
      for (const [name, units] of Object.entries(steps)) {
        await act(async () => dialogs.get(name).set(units));
      }
    },
    cancel: () => act(async () => dialogs.forEach(dialog => dialog.cancel())),
    isOpen: () => dialogs.size > 0,
  },
};

const date = { year: 1961, month: 3, day: 9 };
const time = { hour: 21, minute: 30 };
const onChange = jest.fn();

const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));

const tapField = async () => {
  await pause();
  await fireEventAsync.press(screen.getByLabelText(/^When/));
  await pause();
};

const open = async ({ DatePicker }, mode, value) => {
  render(
    <DeviceContext value={{ DatePicker }}>
      <DateInput label="When" mode={mode} value={value} onChange={onChange} />
    </DeviceContext>,
  );
  await tapField();
};

beforeEach(() => {
  onChange.mockClear();
  dialogs.clear();
});

describe.each(Object.entries(PLATFORMS))('on %s', (os, platform) => {
  test.each([
    ['date', '1960-01-01', '1960-01-01T', { date }, '1961-03-09'],
    ['time', '08:00', 'T08:00', { time }, '21:30'],
    [
      'datetime',
      '2026-05-10T07:00:00.000Z',
      '05-10T08:00',
      { date, time },
      '1961-03-09T20:30:00.000Z',
    ],
  ])(
    'a %s is shown and saved as it reads, in any zone',
    async (mode, value, shown, steps, saved) => {
      await open(platform, mode, value);
      expect(platform.clock().toISO()).toContain(shown);
      await platform.choose(steps);

      expect(onChange.mock.calls).toEqual([[saved]]);
      expect(platform.isOpen()).toBe(false);
    },
  );

  test('cancelling changes nothing, and the picker opens again', async () => {
    await open(platform, 'date', '1960-01-01');
    await platform.cancel();
    expect([platform.isOpen(), onChange.mock.calls]).toEqual([false, []]);

    await tapField();
    expect(platform.isOpen()).toBe(true);
  });
});

describe('Android’s dialogs', () => {
  const { android } = PLATFORMS;

  test('save nothing when the time is cancelled after the date', async () => {
    await open(android, 'datetime');
    await android.choose({ date });
    await android.cancel();

    expect([android.isOpen(), onChange.mock.calls]).toEqual([false, []]);
  });

  test('close with their screen, as when the session ends', async () => {
    await open(android, 'datetime');
    await android.choose({ date });
    await screen.unmountAsync();

    expect(android.isOpen()).toBe(false);
  });
});
