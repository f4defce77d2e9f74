import { createFormat } from '@ambervial/domain/format';
import { dateIn, isTimeZone } from '@ambervial/domain/time';
import { acceptZoneAliases } from '../../src/device/acceptZoneAliases';

const UNLISTED = ['Asia/Kolkata', 'Asia/Saigon'];

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales, options) {
    super(locales, options);
    if (UNLISTED.includes(options?.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
  }
};
acceptZoneAliases();

test.each([
  ['Asia/Kolkata', '01:30'],
  ['Asia/Saigon', '03:00'],
])('%s works on a tablet that lists it under another name', (timeZone, time) => {
  const instant = '2027-03-01T20:00:00Z';

  expect(dateIn(instant, timeZone)).toBe('2027-03-02');
  expect(createFormat({ language: 'en', timeZone }).time(instant)).toBe(time);
});

test('a made-up zone is still refused', () => {
  expect(isTimeZone('Asia/Atlantis')).toBe(false);
});
