import { Refusal } from '@ambervial/domain/errors';
import { checkReading } from '@ambervial/domain/health/checkReading';
import { isUnchanged, syncedTime, toSyncedAs } from '@ambervial/domain/health/deviceRecords';
import { syncedReadingSchema } from '@ambervial/domain/schemas/health';
import { DiscardedRecord, Measurement } from '../../../db/models/index.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { validate } from '../../../http/validate.js';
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
      const syncedAs = toSyncedAs(reading);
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

const ofRecords = (person, records) => ({
  where: { profileId: person.id, externalId: records.map(record => record.externalId) },
});

const readByExternalId = async (Model, person, records) => {
  const rows = await Model.findAll({ ...ofRecords(person, records), raw: true });
  return new Map(rows.map(row => [row.externalId, row]));
};

/** Leaves out what the person deleted. A day deleted while it was running is let back in with its next figure. */
const withoutDiscarded = async (person, records) => {
  const discards = await readByExternalId(DiscardedRecord, person, records);
  const wanted = records.filter(record => {
    const discard = discards.get(record.externalId);
    return !discard || (discard.syncedAs && !isUnchanged(record, discard.syncedAs));
  });
  const returning = wanted.filter(record => discards.has(record.externalId));
  await DiscardedRecord.destroy(ofRecords(person, returning));
  return wanted;
};

/** Keeps an unchanged day's figure on its own date after a change of zone, unless the person gave it another time. */
const followTime = async (stored, { takenAt, syncedAs }, touch) => {
  const lastSent = syncedTime(stored.syncedAs);
  if (takenAt !== lastSent && stored.takenAt.toISOString() === lastSent) {
    await Measurement.update({ takenAt, syncedAs }, { where: { id: stored.id } });
    [stored, { ...stored, takenAt }].forEach(touch);
  }
};

const writeRecords = (person, records) =>
  queryRows(sql`
    INSERT INTO measurements (id, profile_id, recorded_at, external_id, type, value1, value2, unit, taken_at, source, synced_as)
    SELECT coalesce(id, gen_random_uuid()), ${person.id}, ${new Date()},
      external_id, type, value1, value2, unit, taken_at, source, synced_as
    FROM ${rowsAsTable('records', records, RECORD_COLUMNS)}
    ON CONFLICT (profile_id, external_id) DO UPDATE
    SET type = excluded.type, value1 = excluded.value1, value2 = excluded.value2, unit = excluded.unit,
      taken_at = excluded.taken_at, recorded_at = excluded.recorded_at, synced_as = excluded.synced_as, viewed = false`);

/** Follows a health store: adds and updates its records by `externalId`, and removes those that it deleted. */
export const syncMeasurements = (person, { items, deletedExternalIds = [] }, t) => {
  const { records, refused } = sortOut(items, t);

  return changeReadings(person, async touch => {
    const wanted = await withoutDiscarded(person, [...records.values()]);
    const stored = await readByExternalId(Measurement, person, wanted);
    const written = [];
    for (const record of wanted) {
      const row = stored.get(record.externalId);
      if (isUnchanged(record, row?.syncedAs)) {
        await followTime(row, record, touch);
      } else {
        written.push(record);
      }
    }
    await writeRecords(person, written);
    const replaced = written.flatMap(record => stored.get(record.externalId) ?? []);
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
