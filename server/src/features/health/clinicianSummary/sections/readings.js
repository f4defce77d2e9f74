import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { linesOf } from '@ambervial/domain/health/trends';
import { chart } from './chart.js';
import { heading, note, ruledTable } from './parts.js';

const CHARTS_ABREAST = 2;
const COLUMNS = ['name', 'latest', 'date', 'count', 'average', 'range'];

// Steps are their own unit.
const unitBeside = (type, { unit }) => (type === 'steps' ? '' : unit(type));

const tableRow = ({ type, latest, trend }, words) => {
  const { t, format, number, value } = words;
  const range = trend && [...new Set([trend.lowest, trend.highest].map(value))].join(' – ');
  return [
    {
      text: [
        { text: t(`health.type.${type}`), bold: true },
        { text: `  ${unitBeside(type, words)}`, style: 'muted' },
      ],
    },
    value(MEASUREMENTS[type].addsUp && trend ? trend.points.at(-1) : latest),
    format.date(latest.takenAt),
    ...(trend
      ? [
          number(trend.count),
          value(trend.average),
          type === 'bp' ? t('summary.readings.systolicRange', { range }) : range,
        ]
      : ['0', '–', '–']),
  ];
};

const groupRows = ({ trend }, { t, number, value }) =>
  (trend?.groups ?? []).map(({ name, count, average }) => [
    { text: t(`health.group.${name}`), marginLeft: 10 },
    '',
    '',
    number(count),
    value(average),
    '',
  ]);

// Kidney tests are months apart, so eGFR is drawn over all years.
const plotOf = ({ type, trend, targets }, { period, kidney }, words) => {
  const points =
    type === 'egfr'
      ? kidney.points.map(point => ({ ...point, date: point.takenAt }))
      : (trend?.points ?? []);
  const span = type === 'egfr' ? { from: points[0].date, to: points.at(-1).date } : period;
  return points.length > 1 && span.from < span.to
    ? {
        lines: linesOf(type, points, words.t),
        unit: unitBeside(type, words),
        fromZero: MEASUREMENTS[type].addsUp,
        targets,
        ...span,
      }
    : [];
};

export const readingsSection = ({ measured, ...context }, words) => {
  const { t } = words;
  if (measured.length === 0) {
    return [heading(t('summary.readings.title')), t('summary.readings.none')];
  }
  const charts = measured
    .flatMap(one => plotOf(one, context, words))
    .map(plot => chart(plot, words));

  return [
    heading(t('summary.readings.title')),
    ruledTable({
      widths: ['*', 50, 70, 45, 55, 95],
      header: COLUMNS.map(name => t(`summary.readings.${name}`)),
      rows: measured.flatMap(one => [tableRow(one, words), ...groupRows(one, words)]),
    }),
    note(t('summary.readings.note')),
    Array.from({ length: Math.ceil(charts.length / CHARTS_ABREAST) }, (_, row) => ({
      columns: charts.slice(row * CHARTS_ABREAST, (row + 1) * CHARTS_ABREAST),
      columnGap: 20,
      marginTop: 10,
      unbreakable: true,
    })),
  ];
};
