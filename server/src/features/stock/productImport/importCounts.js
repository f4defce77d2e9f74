export const IMPORT_COUNTS = [
  'partsSaved',
  'created',
  'updated',
  'unchanged',
  'refused',
  'skipped',
  'noted',
  'lotsAdded',
  'lotsKept',
];
