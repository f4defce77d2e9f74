/** Why a patient needs a call, the most pressing first. */
export const REASONS = [
  'urgent_reading',
  'above_target',
  'kidney_flag',
  'late_repeat',
  'prescription_ending',
  'no_reading',
];

/**
 * One reason for a call, with the `facts` that put it into words. `occurrence` tells it from an earlier one of its
 * kind, which an outcome may be hiding. Of two of a kind, the one with the lower `place` is the more pressing.
 */
export const reasonFor = (reason, { occurrence, place, branchId = null }, facts) => ({
  key: [reason, ...occurrence].join(':'),
  reason,
  rank: REASONS.indexOf(reason),
  place,
  branchId,
  facts,
});

/** A reason from shared readings. Its key names the consent, so that an outcome keeps it no longer than that. */
export const underConsent = (reason, consentId) => ({
  ...reason,
  consentId,
  key: `${reason.key}@${consentId}`,
});

export const consentIdIn = key => key.split('@')[1];

const mostPressingFirst = reasons =>
  [...reasons].sort((one, other) => one.rank - other.rank || one.place - other.place);

/**
 * Joins a patient's `findings`, each `{reasons, changesAt}`, and leaves out what their outcomes hide.
 * `dueAt` is when time alone can next change the result, if it can.
 */
export const openReasons = (findings, outcomes, now) => {
  const hiding = outcomes.filter(({ hiddenUntil }) => hiddenUntil > now);
  const isHidden = ({ key }) => hiding.some(({ keys }) => keys.includes(key));
  const changes = [
    ...findings.flatMap(({ changesAt }) => changesAt),
    ...hiding.map(({ hiddenUntil }) => hiddenUntil),
  ].filter(time => time > now);

  return {
    reasons: mostPressingFirst(findings.flatMap(({ reasons }) => reasons)).filter(
      reason => !isHidden(reason),
    ),
    dueAt: changes.length > 0 ? new Date(Math.min(...changes)) : null,
  };
};
