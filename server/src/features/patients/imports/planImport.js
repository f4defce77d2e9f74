import { Refusal } from '@ambervial/domain/errors';
import { additionsTo, peopleIndex } from '@ambervial/domain/patientImports/matchPeople';
import { problemOf } from '@ambervial/domain/sheets/problemOf';
import { ImportedPatient } from '../../../db/models/index.js';
import { findCandidates } from './queries.js';

const notYetImported = async entries => {
  const done = await ImportedPatient.findAll({
    attributes: ['fingerprint'],
    where: { fingerprint: entries.map(entry => entry.fingerprint) },
    raw: true,
  });
  const fingerprints = new Set(done.map(row => row.fingerprint));
  return entries.filter(entry => !fingerprints.has(entry.fingerprint));
};

/**
 * Sorts a file's people into `newcomers`, `completions` of a `record` with their `additions`, and `refusals`.
 * A row that was imported before is left alone, so that what a pharmacist has corrected since stays corrected.
 */
export const planImport = async (staff, file) => {
  const [newcomers, completions, refusals] = [[], new Map(), [...file.refusals]];

  for (const part of file.parts) {
    const entries = await notYetImported(JSON.parse(part));
    const candidates = await findCandidates(
      staff,
      entries.map(entry => entry.details),
    );
    // Rows meet a record as earlier ones leave it: once it has the father's birth date, it is not his son's.
    const records = peopleIndex(
      candidates.map(stored => ({ ...stored, ...completions.get(stored.id)?.additions, stored })),
    );

    for (const entry of entries) {
      const [record, another] = records.find(entry.details);
      if (another) {
        const problem = problemOf(
          new Refusal('patients.file.severalRecords', { name: record.fullName }),
        );
        refusals.push({ line: entry.line, problem });
      } else if (record) {
        const further = additionsTo(record, entry.details);
        if (Object.keys(further).length > 0) {
          const additions = { ...completions.get(record.id)?.additions, ...further };
          completions.set(record.id, { ...entry, record: record.stored, additions });
          Object.assign(record, further);
        }
      } else {
        newcomers.push(entry);
      }
    }
  }
  const [added, completed, refused] = [newcomers.length, completions.size, refusals.length];
  return {
    newcomers,
    completions: [...completions.values()],
    refusals: refusals.sort((one, other) => one.line - other.line),
    counts: { added, completed, refused, duplicates: file.rowsRead - added - completed - refused },
  };
};
