import { getAllTimezones } from 'countries-and-timezones';

const namesOf = zone => {
  const zones = getAllTimezones({ deprecated: true });
  const mainName = name => zones[name]?.aliasOf ?? name;
  return Object.keys(zones).filter(name => mainName(name) === mainName(zone));
};

/**
 * Hermes takes only the zone names that the system lists, which on iOS include Asia/Calcutta but not
 * Asia/Kolkata. Every date in such a zone would be invalid, so Intl is taught to try its other names.
 */
export const acceptZoneAliases = () => {
  const { DateTimeFormat } = Intl;

  const isListed = timeZone => {
    try {
      return Boolean(new DateTimeFormat('en', { timeZone }));
    } catch {
      return false;
    }
  };
  const listedName = zone => (isListed(zone) ? zone : (namesOf(zone).find(isListed) ?? zone));

  Intl.DateTimeFormat = new Proxy(DateTimeFormat, {
    construct: (_, [locales, options]) =>
      new DateTimeFormat(
        locales,
        options?.timeZone ? { ...options, timeZone: listedName(options.timeZone) } : options,
      ),
  });
};
