import { findTables } from '@ambervial/domain/readingImports/findTables';
import { readReadings } from '@ambervial/domain/readingImports/readReadings';
import { READING_VOCABULARY } from '@ambervial/domain/readingImports/vocabulary';
import { previewOf } from '@ambervial/domain/sheets/previewOf';
import { readSheet } from '../../../documents/sheets/readSheet.js';

const READINGS_PER_PART = 500;

/** Each reading once and in order of time. As JSON, so that the server unpacks a part at a time. */
const inParts = readings => {
  const seen = new Set();
  const distinct = readings
    .filter(({ externalId }) => !seen.has(externalId) && seen.add(externalId))
    .sort((one, other) => (one.takenAt < other.takenAt ? -1 : 1));
  return Array.from({ length: Math.ceil(distinct.length / READINGS_PER_PART) }, (_, index) =>
    JSON.stringify(distinct.slice(index * READINGS_PER_PART, (index + 1) * READINGS_PER_PART)),
  );
};

export const TASKS = {
  readings: async ({ choices, zone, now, ...file }) => {
    const { rows, skippedSheets } = await readSheet(file, READING_VOCABULARY, choices);
    const tables = findTables(rows, choices);
    const { readings, ...outcome } = readReadings(tables, { answers: choices.answers, zone, now });
    return {
      ...previewOf(tables[0]),
      ...outcome,
      skippedSheets,
      rowsRead: new Set(readings.map(reading => reading.line)).size,
      parts: inParts(readings),
    };
  },
};
