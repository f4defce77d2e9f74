import { createPerson } from '../../../server/test/support/people.js';
import { back, choose, chooseFile, close, open, press, section, see } from '../steps.js';

const DIARY = [
  'Date,Time,BP,Pulse,Weight,Arm,Note',
  ...Array.from({ length: 36 }, (_, month) =>
    [
      `02/${(month % 12) + 1}/${2023 + Math.floor(month / 12)}`,
      month % 2 ? '07:10' : '19:30',
      `${156 - month + (month % 5)}/${88 - (month % 7)}`,
      70,
      190 - month,
      'Left',
      month === 35 ? 'After a short walk' : '',
    ].join(),
  ),
  '03/12/2025,07:10,1280/82,,,,',
].join('\n');

const answer = async guide => {
  await guide.click('radio', guide.pattern('imports.sheet.dayFirst', ''));
  await guide.click('radio', /^lb$/);
};

export default [
  {
    name: 'Reading history',
    login: () => createPerson(),
    once: true,
    largeText: true,
    stops: {
      ReadingImport: [section('Health'), press('health.import.title')],
      'ReadingImportReview: questions': [
        chooseFile('diary.csv', DIARY),
        see('imports.sheet.questions'),
      ],
      'ReadingImportReview: columns': [press('imports.changeColumns')],
      ReadingImportReview: [
        press('imports.sheet.preview'),
        see('imports.sheet.questions'),
        answer,
        see('health.import.ready'),
      ],
      'ReadingImport: done': [press('imports.confirm'), see('imports.sheet.past')],
      'ReadingImport: undo': [press('imports.sheet.undoNamed')],
      'Health: add glucose': [close, back, press('health.add'), choose('health.type.glucose')],
      'Health: all time': [
        close,
        open('health.type.bp'),
        choose('health.allTime'),
        see('health.stat.morning'),
      ],
    },
  },
];
