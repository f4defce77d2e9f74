import { inZone } from '../time.js';

/** Each lasts from its first hour on the person's clock until its second. */
export const DAY_PARTS = { morning: [4, 12], evening: [17, 24] };

export const MEALS = ['before', 'after'];

/** What is averaged apart, beside all of a type's readings together. */
export const GROUPS = [...Object.keys(DAY_PARTS), 'pulse', ...MEALS];

const dayPartAt = (instant, zone) => {
  const { hour } = inZone(instant, zone);
  return Object.entries(DAY_PARTS).find(([, [from, to]]) => hour >= from && hour < to)?.[0];
};

/** The instants between which a part lies in the day that begins at `start`. */
export const spanOfDayPart = (part, start, zone) =>
  DAY_PARTS[part].map(hour => inZone(start, zone).set({ hour }).toJSDate());

const counted = ({ count = 0, sum1 = 0, sum2 = 0 } = {}, value1, value2) => ({
  count: count + 1,
  sum1: sum1 + value1,
  ...(value2 && { sum2: sum2 + value2 }),
});

/** A day's groups, each `{count, sum1, sum2}` under its name, with one more reading in the base unit. */
export const addToGroups = (groups, { type, value1, value2, pulse, meal, takenAt }, zone) => {
  const name = type === 'bp' ? dayPartAt(takenAt, zone) : meal;
  return {
    ...groups,
    ...(name && { [name]: counted(groups?.[name], value1, value2) }),
    ...(pulse && { pulse: counted(groups?.pulse, pulse) }),
  };
};
