import { describeResult } from '@ambervial/domain/programs/describeResult';
import { heading, note, ruledTable } from './parts.js';

const programRow = (result, words) => {
  const { name, status, figure, caption, headline, target, rule, steps, sources } = describeResult(
    result,
    words,
  );
  return [
    [
      { text: name, bold: true },
      figure && { text: [{ text: `${figure} `, bold: true, fontSize: 14 }, note(caption)] },
      headline,
      status,
    ].filter(Boolean),
    [
      { text: words.t('summary.programs.target', { target }), bold: true },
      { text: rule, style: 'muted' },
      ...steps,
      note(sources.join('\n')),
    ],
  ];
};

export const programsSection = (results, { to }, words) =>
  results.length === 0
    ? []
    : [
        heading(words.t('summary.programs.title', { date: words.format.date(to) })),
        ruledTable({ widths: [140, '*'], rows: results.map(result => programRow(result, words)) }),
      ];
