import { roundHalfUp } from '../health/measurementTypes.js';
import { outOfRange, THRESHOLDS } from '../health/thresholds.js';

// Titles stay in the language that they were published in.
const GUIDELINES = {
  bp: '2025 AHA/ACC Guideline for the Prevention, Detection, Evaluation and Management of High Blood Pressure in Adults',
  fall: 'KDIGO 2012 Clinical Practice Guideline for the Evaluation and Management of Chronic Kidney Disease',
  acr: 'KDIGO 2024 Clinical Practice Guideline for the Evaluation and Management of Chronic Kidney Disease',
  workout: 'WHO guidelines on physical activity and sedentary behaviour (2020)',
};

const describeBp = ({ average, total, count, targets, status }, { t, number, judgedNumber }) => {
  const target = t('health.bp.target', targets);
  const rule = t('health.bp.rule');
  if (!average) {
    return { target, rule, steps: [], sources: [GUIDELINES.bp] };
  }
  const shown = (side, places) =>
    judgedNumber(average[side], places, value => status === 'at_target' && value < targets[side]);
  const figure = `${shown('systolic', 0)}/${shown('diastolic', 0)}`;
  const step = side =>
    t('health.bp.step', {
      side: t(`health.${side}`),
      total: number(total[side], 2),
      readings: count,
      average: shown(side, 2),
    });

  return {
    figure,
    caption: t('health.bp.caption'),
    target,
    rule,
    steps: [step('systolic'), step('diastolic'), t(`health.bp.${status}`, { figure })],
    sources: [GUIDELINES.bp],
  };
};

const isSteepFall = fallPerYear => fallPerYear > THRESHOLDS.egfr.fallPerYear;

const kidneyTrend = ({ slopePerYear, isEarlyEstimate, change, flags }, { t, judgedNumber }) => {
  const amount = isEarlyEstimate ? change.amount : slopePerYear;
  const sign = Math.sign(flags.fall ? amount : roundHalfUp(amount, 1));
  const explainsFlag = size => flags.fall && (isEarlyEstimate ? size > 0 : isSteepFall(size));
  const direction = ['down', 'level', 'up'][sign + 1];

  return t(`health.kidney.${isEarlyEstimate ? 'change' : 'slope'}.${direction}`, {
    amount: judgedNumber(Math.abs(amount), 1, explainsFlag),
    days: t('health.days', { count: change.days }),
  });
};

const describeKidney = (result, words) => {
  const { slopePerYear, covariance, variance, isEarlyEstimate, flags, acr, readings } = result;
  const { t, number, judgedNumber, format } = words;
  const hasSlope = slopePerYear !== null;
  const fall = THRESHOLDS.egfr.fallPerYear;
  const precise = value => number(value.toPrecision(4), 12);
  const slopeSteps = () => [
    t('health.kidney.step', {
      covariance: precise(covariance),
      variance: precise(variance),
      slope: judgedNumber(slopePerYear, 2, slope => isSteepFall(-slope), flags.fall),
    }),
    isEarlyEstimate && t('health.kidney.early'),
    t(flags.fall ? 'health.kidney.fallFlagged' : 'health.kidney.fallCalm', { fall }),
  ];
  // The ACR is judged in the unit that it was entered in, so it is shown in that unit here.
  const acrStep = () =>
    t(flags.acr ? 'health.kidney.acrFlagged' : 'health.kidney.acrCalm', {
      value: judgedNumber(acr.value1, 2, value1 => outOfRange({ ...acr, value1 })),
      limit: THRESHOLDS.acr[acr.unit],
      unit: acr.unit,
      date: format.date(acr.takenAt),
    });

  return {
    figure: readings[0] && words.value(readings[0]),
    caption: t('health.kidney.caption'),
    headline: hasSlope ? kidneyTrend(result, words) : undefined,
    notes: [
      readings[0] && outOfRange(readings[0]) && t('health.kidney.low', THRESHOLDS.egfr),
      acr && acrStep(),
    ].filter(Boolean),
    target: t('health.kidney.target', {
      fall,
      perGram: THRESHOLDS.acr['mg/g'],
      perMillimole: THRESHOLDS.acr['mg/mmol'],
    }),
    rule: t('health.kidney.rule'),
    steps: [
      ...(hasSlope ? slopeSteps() : [t('health.kidney.noSlope')]),
      acr ? acrStep() : t('health.kidney.noAcr'),
    ].filter(Boolean),
    sources: [
      t('health.kidney.fallSource', { title: GUIDELINES.fall }),
      t('health.kidney.acrSource', { title: GUIDELINES.acr }),
    ],
  };
};

const describeWorkout = ({ minutes, pace, weekday, days, targets }, words) => {
  const { t, number, judgedNumber } = words;
  const figure = judgedNumber(minutes, 0, value => value >= targets.weeklyMinutes);
  const terms = days.map(day => number(day.sum1, 1));

  return {
    figure,
    caption: t('health.workout.caption', targets),
    target: t('health.workout.target', targets),
    rule: t('health.workout.rule'),
    steps: [
      t('health.workout.sum', {
        sum: terms.length > 1 ? `${terms.join(' + ')} = ${number(minutes, 1)}` : figure,
      }),
      t('health.workout.pace', { ...targets, weekday, pace: number(pace, 1) }),
    ],
    sources: [GUIDELINES.workout],
  };
};

const DESCRIBERS = { bp: describeBp, kidney: describeKidney, workout: describeWorkout };

/**
 * A program's result in words: its `name` and `status`; a `figure` with its `caption`, a `headline` and `notes`
 * where it has them; and the evidence, which is the `target`, the `rule`, its `steps` worked out and the `sources`.
 */
export const describeResult = (result, words) => ({
  name: words.t(`terms.program.${result.program}`),
  status: words.t(`health.status.${result.status}`),
  ...DESCRIBERS[result.program](result, words),
});
