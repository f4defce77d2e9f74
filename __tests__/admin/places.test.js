import { isTimeZone } from '@ambervial/domain/time';
import {
  cityOf,
  countryOptions,
  currencyOf,
  currencyOptions,
  zoneOptions,
} from '../../src/screens/signedIn/workspaces/places';

const labelOf = (options, wanted) => options.find(({ value }) => value === wanted)?.label;

test('a country suggests its currency, unless it has several', () => {
  const suggestions = {
    UG: 'UGX',
    US: 'USD',
    GB: 'GBP',
    CH: 'CHF',
    CI: 'XOF',
    NL: 'EUR',
    LS: undefined,
  };
  expect(Object.keys(suggestions).map(currencyOf)).toEqual(Object.values(suggestions));
  expect(currencyOf('')).toBeUndefined();
});

test('countries, currencies and zones are offered in the reader’s words', () => {
  expect(labelOf(countryOptions('fr'), 'DE')).toBe('Allemagne');
  expect(labelOf(countryOptions('en'), 'GB')).toBe('United Kingdom');
  expect(labelOf(currencyOptions('fr'), 'CHF')).toBe('CHF · franc suisse');
  expect(labelOf(currencyOptions('en'), 'XAU')).toBeUndefined();
  expect(labelOf(zoneOptions('fr', 'UTC'), 'Africa/Kampala')).toBe('Kampala, Ouganda');
});

test('a zone without a city is named by its true offset', () => {
  const zones = ['Etc/GMT+11', 'Etc/GMT-3', 'Etc/GMT+0', 'Etc/UTC', 'America/New_York'];
  expect(zones.map(cityOf)).toEqual(['UTC−11', 'UTC+3', 'UTC', 'UTC', 'New York']);
});

test('the server accepts every zone that is offered', () => {
  expect(zoneOptions('en', 'UTC').filter(({ value }) => !isTimeZone(value))).toEqual([]);
});
