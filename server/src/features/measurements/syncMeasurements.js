import { Refusal } from '@ambervial/domain/errors';
import { checkReading } from '@ambervial/domain/health/checkReading';
import { syncedReadingSchema } from '@ambervial/domain/schemas/health';
import { queryRows, sql } from '../../db/query.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { validate } from '../../http/readInput.js';
import { changeReadings } from './days.js';

const RECORD_COLUMNS = {
  id: 'uuid',
  externalId: 'text',
  type: 'text',
  value1: 'float8',
  value2: 'float8',
  unit: 'text',
  takenAt: 'timestamptz',
  source: 'text',
  syncedAs: 'text',
};

/** Parts the items into sound records, of which the last with each id counts, and refusals. */
const sortOut = (items, t) => {
  const records = new Map();
  const refused = [];
  items.forEach((item, index) => {
    try {
      const reading = checkReading(validate(syncedReadingSchema, item, t), Date.now());
      const syncedAs = [
        reading.type,
        reading.takenAt,
        reading.value1,
        reading.value2,
        reading.unit,
      ].join();
      const externalId = reading.externalId ?? reading.id ?? syncedAs;
      records.set(externalId, { ...reading, externalId, syncedAs });
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refused.push({ index, message: t(error.code, error.values), ...error.details });
    }
  });
  return { records, refused };
};

const readKnown = (person, externalIds) =>
  queryRows(sql`
    SELECT external_id, type, taken_at, false AS is_discarded FROM measurements
    WHERE profile_id = ${person.id} AND external_id = ANY(${externalIds})
    UNION ALL
    SELECT external_id, NULL, NULL, true FROM discarded_records
    WHERE profile_id = ${person.id} AND external_id = ANY(${externalIds})`);

const writeChanged = (person, records) =>
  queryRows(sql`
    INSERT INTO measurements AS m (id, profile_id, external_id, type, value1, value2, unit, taken_at, source, synced_as)
    SELECT coalesce(id, gen_random_uuid()), ${person.id}, external_id, type, value1, value2, unit, taken_at, source, synced_as
    FROM ${rowsAsTable('records', records, RECORD_COLUMNS)}
    ON CONFLICT (profile_id, external_id) DO UPDATE
    SET type = excluded.type, value1 = excluded.value1, value2 = excluded.value2, unit = excluded.unit,
      taken_at = excluded.taken_at, synced_as = excluded.synced_as, viewed = false
    WHERE m.synced_as IS DISTINCT FROM excluded.synced_as
    RETURNING external_id, type, taken_at`);

/** Follows a health store: adds and updates its records by `externalId`, and removes those that it deleted. */
export const syncMeasurements = (person, { items, deletedExternalIds = [] }, t) => {
  const { records, refused } = sortOut(items, t);

  return changeReadings(person, async touch => {
    const known = new Map(
      (await readKnown(person, [...records.keys()])).map(row => [row.externalId, row]),
    );
    const wanted = [...records.values()].filter(
      record => !known.get(record.externalId)?.isDiscarded,
    );
    const written = await writeChanged(person, wanted);
    const replaced = written.map(row => known.get(row.externalId)).filter(Boolean);
    const removed = await queryRows(sql`
      DELETE FROM measurements WHERE profile_id = ${person.id} AND external_id = ANY(${deletedExternalIds})
      RETURNING type, taken_at`);

    [...written, ...replaced, ...removed].forEach(touch);
    return {
      saved: wanted.length,
      refused,
      added: written.length - replaced.length,
      updated: replaced.length,
      removed: removed.length,
    };
  });
};
