import { median } from 'simple-statistics';
import { ASKED_UNITS } from '../schemas/readingImports.js';

// A question is `{name, line, cell, options}`, with the `answer` that was given, or else `shown` by the file itself.

const MOST_USERS = 20;

// Where a file's middle value can lie in one unit only.
const TELLING_RANGES = {
  bp: { mmHg: [40, Infinity] },
  glucose: { 'mmol/L': [4, 15], 'mg/dL': [56, Infinity] },
};

const oldestUnder = (order, rows) => rows.map(row => row.when.date[order]).sort()[0];

/** 26/03/02 may begin with its year. That is worth asking where it makes the file more recent, and none of it future. */
const mayBeYearFirst = (rows, otherOrder, today) =>
  rows.every(row => row.when.date.yearFirst <= today) &&
  oldestUnder('yearFirst', rows) > oldestUnder(otherOrder, rows);

const dateQuestion = (rows, today) => {
  const open = rows.filter(({ when: { date } }) => date && date.dayFirst !== date.monthFirst);
  if (open.length === 0) {
    return [];
  }
  const orders = ['dayFirst', 'monthFirst'];
  const fitting = orders.filter(order => open.every(row => row.when.date[order]));
  // No country writes the month first with dots.
  const isSettled = fitting.length === 1 || open.every(row => row.when.date.isDotted);
  const unusual = mayBeYearFirst(open, fitting[0] ?? 'dayFirst', today) ? ['yearFirst'] : [];
  const { line, when } = open.find(row => orders.every(order => row.when.date[order])) ?? open[0];
  return {
    name: 'dateOrder',
    line,
    cell: when.date.written,
    options: [...orders, ...unusual].map(value => ({ value, date: when.date[value] })),
    shown: isSettled && unusual.length === 0 ? fitting[0] : undefined,
  };
};

const unitQuestion = (rows, type) => {
  const open = rows.flatMap(({ line, measures }) =>
    measures
      .filter(measure => measure.type === type && !measure.unit)
      .map(({ numbers }) => ({
        line,
        numbers,
        amount: parseFloat(String(numbers[0]).replace(',', '.')),
      }))
      .filter(({ amount }) => amount >= 0),
  );
  if (open.length === 0) {
    return [];
  }
  const middle = median(open.map(({ amount }) => amount));
  const [shown] =
    Object.entries(TELLING_RANGES[type] ?? {}).find(
      ([, [least, most]]) => middle >= least && middle <= most,
    ) ?? [];
  return {
    name: type,
    line: open[0].line,
    cell: open[0].numbers.join('/').slice(0, 20),
    options: ASKED_UNITS[type].map(value => ({ value })),
    shown,
  };
};

/** A monitor that two people share exports the readings of both. */
const userQuestion = rows => {
  const users = [...new Set(rows.flatMap(row => row.values.user ?? []))];
  return users.length > 1
    ? { name: 'user', options: users.slice(0, MOST_USERS).map(value => ({ value })) }
    : [];
};

/** The `questions` that only the person can answer, and all that is `settled` by them or by the file. */
export const settle = (rows, answers, today) => {
  const all = [
    userQuestion(rows),
    dateQuestion(rows, today),
    ...Object.keys(ASKED_UNITS).map(type => unitQuestion(rows, type)),
  ]
    .flat()
    .map(question => ({ ...question, answer: answers[question.name] ?? question.shown }));
  return {
    questions: all.filter(question => question.answer !== question.shown || !question.shown),
    settled: Object.fromEntries(all.map(({ name, answer }) => [name, answer])),
  };
};
