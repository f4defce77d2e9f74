import { DAY_MS, MINUTE_MS } from '@ambervial/domain/time';

/** A zone where it is between 11:55 and 12:55, so that no day ends while a test runs. */
export const zoneAtNoon = () => {
  const hoursPastNoon = new Date(Date.now() + 5 * MINUTE_MS).getUTCHours() - 12;
  return `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
};

export const MIDDAY_ZONE = zoneAtNoon();

export const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();
