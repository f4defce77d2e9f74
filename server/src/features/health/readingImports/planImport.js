import { setImmediate as otherCalls } from 'node:timers/promises';
import { findTwins } from '../readings/findTwins.js';
import { totalFinder } from './totalFinder.js';

const LISTED_REFUSALS = 200;
// Often by the hundred, and nothing to put right.
const DULL_REASONS = ['health.file.noReading', 'health.file.otherUser'];

function* unpacked(parts) {
  for (const part of parts) {
    yield JSON.parse(part);
  }
}

const addToSpans = (spans, reading) => {
  const { type, takenAt } = reading;
  const { count = 0, first = reading, last = reading } = spans.get(type) ?? {};
  spans.set(type, {
    type,
    count: count + 1,
    first: takenAt < first.takenAt ? reading : first,
    last: takenAt > last.takenAt ? reading : last,
  });
};

const listed = refused => {
  const isDull = ({ problem }) => DULL_REASONS.includes(problem.code);
  return refused
    .sort((one, other) => isDull(one) - isDull(other) || one.line - other.line)
    .slice(0, LISTED_REFUSALS);
};

/**
 * Holds a file's readings against those that the person has. Gives the new ones in `parts`, their count and extent for
 * each of their `types`, and how many rows are `saved`, `duplicates` and `refused`.
 */
export const planImport = async (person, file) => {
  const twins = await findTwins(person, unpacked(file.parts));
  const [parts, spans, savedLines, clashes] = [[], new Map(), new Set(), new Map()];

  for (const readings of unpacked(file.parts)) {
    const unknown = readings.filter(({ externalId }) => !twins.has(externalId));
    const totalBeneath = await totalFinder(person, unknown);
    parts.push([]);
    for (const reading of unknown) {
      const { line } = reading;
      const total = totalBeneath(reading);
      if (total) {
        clashes.set(line, {
          line,
          problem: { code: `health.file.dayHasTotal.${reading.type}`, values: { total } },
        });
      } else {
        parts.at(-1).push(reading);
        savedLines.add(line);
        addToSpans(spans, reading);
      }
    }
    await otherCalls();
  }

  const leftOut = [...clashes.keys()].filter(line => !savedLines.has(line)).length;
  return {
    parts,
    types: [...spans.values()],
    saved: savedLines.size,
    duplicates: file.rowsRead - savedLines.size - leftOut,
    refused: file.refused.length + leftOut,
    refusals: listed([...file.refused, ...clashes.values()]),
  };
};
