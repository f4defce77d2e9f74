import { msBetween } from './schedule.js';

const gapTo = (doses, dose) => Math.min(...doses.map(other => msBetween(other, dose)));

const furthestFrom = (doses, candidates) =>
  candidates.reduce((best, dose) => (gapTo(doses, dose) > gapTo(doses, best) ? dose : best));

/**
 * One date's `asked` and `unasked` doses once its schedule has become `wanted`. What is due or `logged` stays, and
 * counts toward the day. `following` are the next date's doses.
 */
export const mergeDay = ({ asked, unasked }, { wanted, following }, logged, now) => {
  const isToCome = dose => dose > now && !logged.includes(dose);
  const loggedUnasked = unasked.filter(dose => logged.includes(dose));
  const past = asked.filter(dose => !isToCome(dose));
  const hadToCome = asked.filter(isToCome);
  const room = wanted.length - past.length - loggedUnasked.length;

  const unmoved = hadToCome.filter(dose => wanted.includes(dose));
  const candidates = new Set([...unmoved, ...wanted.filter(isToCome).reverse()]);
  const toCome = [...candidates].slice(0, Math.max(room, unmoved.length));

  // A dose whose new time has passed keeps an old one. A time that was never asked for is owed nothing.
  const owed = Math.min(wanted.length - past.length - unasked.length, hadToCome.length);
  while (toCome.length < owed) {
    const oldTimes = hadToCome.filter(dose => !toCome.includes(dose));
    toCome.push(furthestFrom([...past, ...toCome, ...following], oldTimes));
  }

  const passed = wanted
    .filter(dose => dose <= now && ![...past, ...loggedUnasked].includes(dose))
    .slice(0, Math.max(room - toCome.length, 0));
  return { asked: [...past, ...toCome].sort(), unasked: [...loggedUnasked, ...passed] };
};
