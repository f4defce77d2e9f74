import { inZone } from '@ambervial/domain/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';
import currencies from 'currency-codes';
import countries from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';
import french from 'i18n-iso-countries/langs/fr.json';
import { FixedOffsetZone } from 'luxon';

[english, french].forEach(names => countries.registerLocale(names));

// ISO 4217 also lists metals, funds and units of account, which no till takes.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)/;
const NAMED_AFTER_CITY = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const sorted = (options, language) => {
  const { compare } = new Intl.Collator(language);
  return options.sort((one, other) => compare(one.label, other.label));
};

const tillCurrencies = () => currencies.data.filter(({ code }) => !NOT_MONEY.test(code));

export const countryName = (code, language) => countries.getName(code, language);

export const countryOfZone = zone => getCountryForTimezone(zone)?.id;

/** The country's currency, if it has just one. */
export const currencyOf = country => {
  // The currency list has countries by their long names only.
  const codeOf = name =>
    countries.getSimpleAlpha2Code(name.replace(/ \(.*|, .*| of Great Britain.*/, ''), 'en');
  const used = tillCurrencies().filter(currency =>
    currency.countries.some(name => codeOf(name) === country),
  );
  return used.length === 1 ? used[0].code : undefined;
};

/** A zone's city, or its offset if it has none. Such a zone's own name misleads: Etc/GMT+11 is UTC−11. */
export const cityOf = zone =>
  zone.startsWith('Etc/')
    ? FixedOffsetZone.instance(inZone(0, zone).offset).name.replace('-', '−')
    : zone.split('/').at(-1).replaceAll('_', ' ');

export const zoneName = (zone, language) => {
  const city = cityOf(zone);
  const country = countryOfZone(zone);
  return country ? `${city}, ${countryName(country, language)}` : city;
};

export const countryOptions = weakMapMemoize(language =>
  sorted(
    Object.keys(countries.getAlpha2Codes()).map(value => ({
      value,
      label: countryName(value, language),
    })),
    language,
  ),
);

export const currencyOptions = weakMapMemoize(language =>
  tillCurrencies().map(({ code: currency }) => {
    // Hermes has no Intl.DisplayNames, so the name comes from the words for one unit.
    const one = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
    }).format(1);
    return { value: currency, label: `${currency} · ${one.replace('1', '').trim()}` };
  }),
);

/** The zones to choose from, always with the `current` one, which a device may know by an older name. */
export const zoneOptions = weakMapMemoize((language, current) => {
  const zones = Object.keys(getAllTimezones({ deprecated: true })).filter(zone =>
    NAMED_AFTER_CITY.test(zone),
  );
  return sorted(
    [...new Set([...zones, 'UTC', current])].map(value => ({
      value,
      label: zoneName(value, language),
    })),
    language,
  );
});
