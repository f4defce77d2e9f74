import { THRESHOLDS } from '../health/thresholds.js';

/** Where a type's chart has dashed lines, in `unit`: at the person's own targets, or else at the edges of the usual range. */
export const targetLines = (type, unit, activePrograms) => {
  const { systolic, diastolic } =
    activePrograms.find(({ program }) => program === 'bp')?.targets ?? THRESHOLDS.bp;
  const lines = {
    bp: () => [systolic, diastolic],
    glucose: () => [THRESHOLDS.glucose[unit].low, THRESHOLDS.glucose[unit].high],
    egfr: () => [THRESHOLDS.egfr.low],
    acr: () => [THRESHOLDS.acr[unit]],
  };
  return lines[type]?.() ?? [];
};
