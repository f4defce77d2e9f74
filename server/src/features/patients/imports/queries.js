import { queryRow, queryRows, sql } from '../../../db/query.js';

const DETAILS = sql`dob, sex, phone, phone_digits, address, allergies, notes`;

const asColumns = ({ fullName, phoneDigits, ...details }) => ({
  ...details,
  full_name: fullName,
  phone_digits: phoneDigits,
});

const setDetailsFrom = json => sql`
  (${DETAILS}) = (SELECT ${DETAILS} FROM jsonb_populate_record(p, ${json})), version = p.version + 1`;

/** A pharmacy's imports take turns, so that two of one file add nobody twice. */
export const lockImports = tenantId =>
  queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.patientImports'), hashtext(${tenantId}))`,
  );

/** The records that share a birth date or a phone with one of the people, or the name of one who has neither. */
export const findCandidates = ({ tenantId }, people) => {
  const all = (field, some = people) => some.flatMap(person => person[field] ?? []);
  const names = all(
    'fullName',
    people.filter(({ dob, phone }) => !dob && !phone),
  );
  const having = condition =>
    sql`SELECT id, version, full_name, ${DETAILS} FROM patients WHERE tenant_id = ${tenantId} AND ${condition}`;
  return queryRows(sql`
    ${having(sql`dob = ANY(${all('dob')}::date[])`)}
    UNION ${having(sql`phone_digits = ANY(${all('phoneDigits')}::text[])`)}
    UNION ${having(sql`words = ANY(ARRAY(SELECT all_name_words(unnest(${names}::text[]))))`)}`);
};

export const addRecords = (run, newcomers) => {
  const rows = newcomers.map(({ fingerprint, details }) => ({
    fingerprint,
    details: asColumns(details),
  }));
  return queryRows(sql`
    WITH entries AS (
      SELECT gen_random_uuid() AS patient_id, *
      FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) e(fingerprint text, details jsonb)
    ), added AS (
      INSERT INTO patients (id, tenant_id, full_name, ${DETAILS})
      SELECT patient_id, ${run.tenantId}, full_name, ${DETAILS}
      FROM entries, jsonb_populate_record(NULL::patients, details)
    )
    INSERT INTO imported_patients (import_id, fingerprint, patient_id, version)
    SELECT ${run.id}, fingerprint, patient_id, 1 FROM entries`);
};

/** Gives a row for each record that it changed, which it does only to those still as they were read. */
export const completeRecords = (run, completions) => {
  const rows = completions.map(({ fingerprint, record, additions }) => ({
    fingerprint,
    id: record.id,
    version: record.version,
    after: asColumns(additions),
    before: asColumns(
      Object.fromEntries(
        ['version', ...Object.keys(additions)].map(field => [field, record[field]]),
      ),
    ),
  }));
  return queryRows(sql`
    WITH completed AS (
      UPDATE patients p SET ${setDetailsFrom(sql`e.after`)}
      FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) e(fingerprint text, id uuid, version int, after jsonb, before jsonb)
      WHERE p.id = e.id AND p.version = e.version RETURNING e.fingerprint, p.id, p.version, e.before
    )
    INSERT INTO imported_patients (import_id, fingerprint, patient_id, version, before)
    SELECT ${run.id}, * FROM completed RETURNING patient_id`);
};

export const lockRecordsOf = importId =>
  queryRow(sql`
    SELECT count(*)::int FROM (
      SELECT FROM patients WHERE id IN (SELECT patient_id FROM imported_patients WHERE import_id = ${importId})
      ORDER BY id FOR UPDATE) locked`);

const isAsImported = importId =>
  sql`i.import_id = ${importId} AND p.id = i.patient_id AND p.version = i.version`;

export const removeAdded = importId =>
  queryRow(sql`
    WITH removed AS (
      DELETE FROM patients p USING imported_patients i WHERE ${isAsImported(importId)} AND i.before IS NULL
        AND NOT EXISTS (SELECT FROM sales WHERE patient_id = p.id)
        AND NOT EXISTS (SELECT FROM covers WHERE patient_id = p.id)
        AND NOT EXISTS (SELECT FROM orders WHERE patient_id = p.id)
        AND NOT EXISTS (SELECT FROM filed_prescriptions WHERE patient_id = p.id)
        AND NOT EXISTS (SELECT FROM counter_readings WHERE patient_id = p.id)
        AND NOT EXISTS (SELECT FROM follow_up_outcomes WHERE patient_id = p.id)
      RETURNING p.id
    ) SELECT count(*)::int FROM removed`);

/** A record that is back to what an earlier import left can have that one undone in turn. */
export const restoreCompleted = importId =>
  queryRow(sql`
    WITH restored AS (
      UPDATE patients p SET ${setDetailsFrom(sql`i.before`)} FROM imported_patients i
      WHERE ${isAsImported(importId)} AND i.before IS NOT NULL
      RETURNING p.id, p.version, (i.before->'version')::int AS former_version
    ), earlier AS (
      UPDATE imported_patients i SET version = r.version FROM restored r
      WHERE i.patient_id = r.id AND i.version = r.former_version
    ) SELECT count(*)::int FROM restored`);
