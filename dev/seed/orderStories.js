const HOUR = 60;
const DAY = 24 * HOUR;

// Places in the list of the patient and the other customers.
export const [PATIENT, JOSEPH, MEI_LING, SAMUEL, FATIMA] = [0, 1, 2, 3, 4];

const SAMUELS_HOME = '31 Pine Street, ground floor. Ring twice.';
const FATIMAS_HOME = '9 Ferry Lane, flat 4';
const FOR_LAN = { recipient: 'other', recipientName: 'Nguyễn Thị Lan', recipientDob: '1967-03-08' };

/** The demo's orders, oldest first: [minutes ago, who, packs or a quantity by product, what happened after it was sent, extras]. */
export const STORIES = [
  [29 * DAY, JOSEPH, { Tramadol: 1 }, 'approve collect'],
  [27 * DAY, PATIENT, { Amlodipine: 1, Atorvastatin: 1 }, 'approve collect'],
  [24 * DAY, SAMUEL, { Warfarin: 1, Senna: 1 }, 'approve dispatch deliver', { to: SAMUELS_HOME }],
  [21 * DAY, MEI_LING, { Melatonin: 2, 'Vitamin D3': 1 }, 'confirm accept collect'],
  [18 * DAY, FATIMA, { Amoxicillin: 1 }, 'refuse'],
  [16 * DAY, FATIMA, { 'Folic acid': 2, 'Ferrous sulfate': 2 }, 'confirm collect'],
  [13 * DAY, PATIENT, { Paracetamol: 2, 'Vitamin D3': 1 }, 'confirm collect'],
  [11 * DAY, SAMUEL, { Lactulose: 1 }, 'confirm dispatch bringBack', { to: SAMUELS_HOME }],
  [9 * DAY, JOSEPH, { Omeprazole: 2, Ibuprofen: 1 }, 'confirm collect'],
  [6 * DAY, MEI_LING, { Cetirizine: 2 }, 'cancel'],
  [5 * DAY, FATIMA, { Permethrin: 1, Calamine: 2 }, 'confirm accept collect'],
  [
    2 * DAY,
    MEI_LING,
    { Loratadine: 3, Hypromellose: 2, 'Ibuprofen Forte': { looseQty: 6 } },
    'confirm collect',
  ],
  [
    20 * HOUR,
    JOSEPH,
    {
      Ramipril: 2,
      'Aspirin low dose': 2,
      'Ibuprofen Forte': { qty: 1, looseQty: 8 },
      'Walking stick': 1,
    },
    'approve',
  ],
  [5 * HOUR, SAMUEL, { Bisoprolol: 1, Furosemide: 1 }, 'approve dispatch', { to: SAMUELS_HOME }],
  [
    4 * HOUR,
    PATIENT,
    { Pantoprazole: 1, Melatonin: 1, 'Saline nasal spray': 1 },
    'share look substitute',
  ],
  [
    3 * HOUR,
    FATIMA,
    { 'Paracetamol for children': 1, 'Rehydration salts': 2 },
    'confirm',
    { to: FATIMAS_HOME },
  ],
  [2 * HOUR, MEI_LING, { 'Saline nasal spray': 1 }, 'confirm'],
  [
    95,
    SAMUEL,
    { Apixaban: 1, Salbutamol: 2, Paracetamol: 1 },
    'share',
    { forWhom: { recipient: 'self' } },
  ],
  [40, JOSEPH, { Tramadol: 1 }, ''],
  [25, MEI_LING, { Ibuprofen: 1, 'Vitamin C': 2, Zinc: 1 }, ''],
  [12, MEI_LING, { Levothyroxine: 2 }, '', { forWhom: FOR_LAN }],
  [6, FATIMA, { Hydrocortisone: 1, Melatonin: 1 }, ''],
  [2, JOSEPH, { Loperamide: 1 }, '', { isDraft: true }],
];
