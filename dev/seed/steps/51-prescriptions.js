import { filePapers, item } from '../pastPrescriptions.js';

const PAPERS = [
  {
    patient: 'Margaret Doyle',
    prescriber: 'Dr Henry Lindqvist',
    writtenAgo: 200,
    items: [item('Losartan', 28, 'morning', { repeats: 5 })],
  },
  {
    patient: 'Samuel O’Connor',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 52,
    collectedAgo: [51, 23],
    items: [
      item('Warfarin', 28, '18:00', { repeats: 5 }),
      item('Ramipril', 28, 'morning', { unit: 'capsule', repeats: 2 }),
    ],
  },
  {
    patient: 'Ruth Adeyemi',
    prescriber: 'Dr Henry Lindqvist',
    writtenAgo: 26,
    collectedAgo: [26],
    items: [
      item('Amlodipine', 28, 'morning', { repeats: 5 }),
      item('Levothyroxine', 28, 'morning', { repeats: 5, directions: 'before breakfast' }),
    ],
  },
  {
    patient: 'Lucía De la Cruz',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 12,
    collectedAgo: [12],
    items: [item('Amoxicillin', 15, 'thrice', { unit: 'capsule', isCourse: true })],
  },
  {
    patient: 'Hélène Moreau',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 174,
    collectedAgo: [22],
    hasPhoto: true,
    items: [
      {
        name: 'Alendronic acid',
        units: 4,
        repeats: 2,
        directions: 'before breakfast',
        regimen: { schedule: 'weekdays', weekdays: [7], times: ['07:00'] },
      },
    ],
  },
  {
    patient: 'Hélène Moreau',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 2,
    collectedAgo: [1],
    hasPhoto: true,
    items: [item('Indapamide', 28, 'morning', { repeats: 5 })],
  },
  {
    patient: 'Walter Kowalski',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 1,
    waits: true,
    items: [item('Atorvastatin', 56, 'bedtime', { repeats: 2 })],
  },
  {
    patient: 'Samuel O’Connor',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 2,
    hasPhoto: true,
    items: [
      item('Clarithromycin', 14, 'twice', { isCourse: true }),
      item('Metformin', 56, 'twice', { repeats: 5, directions: 'with food' }),
    ],
  },
];

export default world => filePapers(world, PAPERS);
