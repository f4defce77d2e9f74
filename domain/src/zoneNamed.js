import { IANAZone, Info, Settings } from 'luxon';

const DAY_MS = 24 * 60 * 60 * 1000;
const MOST_KNOWN_DAYS = 1000;

/** Luxon asks Intl for every offset, which is slow. This asks once for each day on which the clocks stay as they are. */
class RememberingZone extends IANAZone {
  #atDayStart = new Map();

  #offsetOn(day) {
    if (this.#atDayStart.size > MOST_KNOWN_DAYS) {
      this.#atDayStart.clear();
    }
    if (!this.#atDayStart.has(day)) {
      this.#atDayStart.set(day, super.offset(day * DAY_MS));
    }
    return this.#atDayStart.get(day);
  }

  offset(instant) {
    const day = Math.floor(instant / DAY_MS);
    const offset = this.#offsetOn(day);
    return offset === this.#offsetOn(day + 1) ? offset : super.offset(instant);
  }
}

const zones = new Map();
// More than there are zones. But a name is valid in any mix of cases, and Luxon keeps a formatter for each.
const MOST_KNOWN_NAMES = 1000;

export const zoneNamed = name => {
  if (zones.size > MOST_KNOWN_NAMES) {
    zones.clear();
    Settings.resetCaches();
  }
  if (!zones.has(name)) {
    const zone = Info.normalizeZone(name);
    zones.set(name, zone.type === 'iana' ? new RememberingZone(name) : zone);
  }
  return zones.get(name);
};
