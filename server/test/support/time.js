import { DAY_MS } from '@ambervial/domain/time';

const hoursPastNoon = new Date().getUTCHours() - 12;

/** A zone where it is about noon, so that its date cannot change while the tests run. */
export const MIDDAY_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

export const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();
