import { createFormat } from '@ambervial/domain/format';
import { MEASUREMENT_TYPES, unitFor } from '@ambervial/domain/health/measurementTypes';
import { readingWords } from '@ambervial/domain/health/readingWords';
import { summaryPeriod } from '@ambervial/domain/health/summaryPeriod';
import { trendOf } from '@ambervial/domain/health/trends';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { dateIn, spanOfDates } from '@ambervial/domain/time';
import { Profile } from '../../../db/models/index.js';
import { PAGE_NUMBERS } from '../../../documents/houseStyle.js';
import { inOwnDirection } from '../../../documents/inOwnDirection.js';
import { pdfReply } from '../../../documents/pdfReply.js';
import { adherenceOf, currentMedicines } from '../medicines/readMedicines.js';
import { readDays } from '../readings/dayTotals.js';
import { readSummary } from './readSummary.js';
import { medicinesSection } from './sections/medicines.js';
import { notesSection, readNotes } from './sections/notes.js';
import { note, PAGE_MARGIN } from './sections/parts.js';
import { programsSection } from './sections/programs.js';
import { readingsSection } from './sections/readings.js';

const letterhead = ({ fullName, dob, allergies }, { from, to }, { t, format }) => ({
  columnGap: 16,
  columns: [
    [
      { text: fullName ?? '', style: 'title' },
      dob && t('summary.born', { date: format.date(dob) }),
      allergies && {
        text: t('summary.allergies', { allergies: inOwnDirection(allergies) }),
        bold: true,
      },
    ].filter(Boolean),
    {
      width: 'auto',
      alignment: 'right',
      stack: [
        { text: t('summary.title'), style: 'heading', margin: [0, 6, 0, 1] },
        t('summary.period', { from: format.date(from), to: format.date(to) }),
        { text: t('summary.made', { date: format.date(Date.now()) }), style: 'muted' },
      ],
    },
  ],
});

/** A period's readings, program results, medicines and adherence, for a clinician. */
export const summaryPdf = async (person, asked, { t, language }) => {
  const { id, timeZone } = person;
  const period = summaryPeriod(asked, dateIn(Date.now(), timeZone));
  const [profile, summary, days, notes, medicines, adherence] = await Promise.all([
    Profile.findByPk(id),
    readSummary(person, spanOfDates(period.from, period.to, timeZone).end),
    readDays(id, period),
    readNotes(person, period),
    currentMedicines(id),
    adherenceOf(person, period.from, period.to),
  ]);
  const words = readingWords({ t, format: createFormat({ language, timeZone }), profile });
  const joined = Object.values(summary.programs).filter(
    result => result.enrollment?.status === 'active',
  );
  const measured = MEASUREMENT_TYPES.filter(type => summary.latest[type]).map(type => {
    const unit = unitFor(type, profile);
    return {
      type,
      latest: summary.latest[type],
      trend: trendOf(type, days[type], { ...period, unit }),
      targets: targetLines(type, unit, joined),
    };
  });

  return pdfReply(t('summary.fileName', { date: period.to }), {
    info: { title: t('summary.title') },
    language,
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
    footer: {
      margin: [PAGE_MARGIN, 6, PAGE_MARGIN, 0],
      columnGap: 24,
      columns: [
        note(t('summary.footer')),
        {
          ...note(`${profile.fullName ?? ''}\n${t('summary.page', PAGE_NUMBERS)}`),
          width: 130,
          alignment: 'right',
        },
      ],
    },
    content: [
      letterhead(profile, period, words),
      programsSection(joined, period, words),
      readingsSection({ measured, period, kidney: summary.programs.kidney }, words),
      notesSection(notes, words),
      medicinesSection(medicines, adherence, words),
    ],
  });
};
