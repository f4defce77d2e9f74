import { addDays } from '../time.js';

/** A taper's steps, each with its `number` and the dates `from` and `to`. A last step without `days` has no `to`. */
export const datedSteps = ({ steps = [], startDate }) => {
  let passed = 0;
  return steps.map((step, index) => {
    const from = addDays(startDate, passed);
    passed += step.days ?? 0;
    return {
      ...step,
      number: index + 1,
      from,
      to: step.days ? addDays(startDate, passed - 1) : null,
    };
  });
};

/** The step that a date is in: the first before the course, and the last after it. */
export const stepOn = (regimen, date) => {
  const steps = datedSteps(regimen);
  return steps.findLast(step => step.from <= date) ?? steps[0];
};

/** Whether the steps decide the last day. */
export const endsWithSteps = ({ steps = [] }) => Boolean(steps.at(-1)?.days);
