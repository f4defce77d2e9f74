import { datedSteps, endsWithSteps } from './steps.js';

/** An amount follows its time when that moves, and goes when that goes. If it is unclear which, it is left behind. */
export const unitsByNewTimes = ({ times: oldTimes, unitsByTime = {} }, times) => {
  const gone = oldTimes.filter(time => !times.includes(time));
  const added = times.filter(time => !oldTimes.includes(time));
  const newTimeOf = time => (gone.length === added.length && added[gone.indexOf(time)]) || time;

  return Object.fromEntries(
    Object.entries(unitsByTime)
      .filter(([time]) => added.length > 0 || !gone.includes(time))
      .map(([time, units]) => [newTimeOf(time), units]),
  );
};

/** The `changes` to a regimen, or to a blank one, with what follows from them. `regimenProblems` checks the result. */
export const withConsequences = (before, changes) => {
  const after = { ...before, ...changes };
  const follows = {};

  if (before.times && changes.times && !changes.unitsByTime) {
    follows.unitsByTime = unitsByNewTimes(before, changes.times);
  }
  if (before.schedule === 'cycle' && after.schedule !== 'cycle') {
    Object.assign(follows, { daysOn: null, daysOff: null });
  }
  if (endsWithSteps(after) && (!after.endDate || after.endDate === before.endDate)) {
    follows.endDate = datedSteps(after).at(-1).to;
  } else if (endsWithSteps(before) && changes.endDate === undefined) {
    follows.endDate = null;
  }
  return { ...changes, ...follows };
};
