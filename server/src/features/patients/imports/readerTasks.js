import { hash } from 'node:crypto';
import { readPatientList } from '@ambervial/domain/patientImports/readPatientList';
import { PATIENT_VOCABULARY } from '@ambervial/domain/patientImports/vocabulary';
import { readSheet } from '../../../documents/sheets/readSheet.js';
import { withPhoneDigits } from '../records/phoneDigits.js';

const PEOPLE_PER_PART = 500;

export const TASKS = {
  patients: async ({ choices, tenant, today, ...file }) => {
    const { rows, skippedSheets } = await readSheet(file, PATIENT_VOCABULARY, choices);
    const { people, ...outcome } = readPatientList(rows, choices, {
      today,
      asStored: details => withPhoneDigits(details, tenant),
    });
    const entries = people.map(person => ({
      ...person,
      fingerprint: hash('sha256', JSON.stringify([tenant.id, person.details]), 'base64'),
    }));
    // As JSON, so that the server unpacks a part at a time.
    const parts = [];
    while (entries.length > 0) {
      parts.push(JSON.stringify(entries.splice(0, PEOPLE_PER_PART)));
    }
    return { ...outcome, skippedSheets, parts };
  },
};
