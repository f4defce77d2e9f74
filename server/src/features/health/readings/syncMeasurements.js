import { Refusal } from '@ambervial/domain/errors';
import { checkReading } from '@ambervial/domain/health/checkReading';
import { isUnchanged, syncedTime, toSyncedAs } from '@ambervial/domain/health/deviceRecords';
import { syncedReadingSchema } from '@ambervial/domain/schemas/health';
import { DiscardedRecord, Measurement } from '../../../db/models/index.js';
import { validate } from '../../../http/validate.js';
import { changeReadings } from './dayTotals.js';
import { findTwins } from './findTwins.js';

const REPLACED_BY_SYNC = [
  'type',
  'value1',
  'value2',
  'unit',
  'takenAt',
  'recordedAt',
  'syncedAs',
  'viewed',
];

/** Splits the items into valid records and refusals. Of several records with one id, the last counts. */
const checkItems = (items, t) => {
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

const withIdsOf = records => ({ externalId: records.map(record => record.externalId) });

const readByExternalId = async (model, records) => {
  const rows = await model.findAll({ where: withIdsOf(records), raw: true });
  return new Map(rows.map(row => [row.externalId, row]));
};

/** Leaves out what the person deleted. A day deleted while it was running is let back in with its next figure. */
const withoutDiscarded = async (person, records) => {
  const discards = await readByExternalId(DiscardedRecord.ofPerson(person), records);
  const wanted = records.filter(record => {
    const discard = discards.get(record.externalId);
    return !discard || (discard.syncedAs && !isUnchanged(record, discard.syncedAs));
  });
  const returning = wanted.filter(record => discards.has(record.externalId));
  await DiscardedRecord.ofPerson(person).destroy({ where: withIdsOf(returning) });
  return wanted;
};

/** Keeps an unchanged day's figure on its own date after a change of zone, unless the person gave it another time. */
const moveToSyncedTime = async (stored, { takenAt, syncedAs }, touch) => {
  const lastSent = syncedTime(stored.syncedAs);
  if (takenAt !== lastSent && stored.takenAt.toISOString() === lastSent) {
    await Measurement.update({ takenAt, syncedAs }, { where: { id: stored.id } });
    [stored, { ...stored, takenAt }].forEach(touch);
  }
};

/** A new record that an imported file already brought takes that reading over, which keeps its pulse and note. */
const adoptImported = async (person, records) => {
  const twins = await findTwins(person, [records], { onlyImported: true });
  for (const { externalId, source } of records.filter(record => twins.has(record.externalId))) {
    await Measurement.update(
      { externalId, source, importId: null, untimed: false },
      { where: { id: twins.get(externalId) } },
    );
  }
};

const readStored = async (person, records) => {
  const known = await readByExternalId(Measurement.ofPerson(person), records);
  const unknown = records.filter(record => !known.has(record.externalId));
  await adoptImported(person, unknown);
  return new Map([...known, ...(await readByExternalId(Measurement.ofPerson(person), unknown))]);
};

const writeRecords = (person, records) => {
  const recordedAt = new Date();
  return Measurement.bulkCreate(
    records.map(record => ({ ...record, profileId: person.id, recordedAt, viewed: false })),
    {
      conflictAttributes: ['profileId', 'externalId'],
      updateOnDuplicate: REPLACED_BY_SYNC,
      returning: false,
    },
  );
};

const removeRecords = async (person, externalIds) => {
  const readings = await Measurement.ofPerson(person).findAll({
    where: { externalId: externalIds },
  });
  await Measurement.destroy({ where: { id: readings.map(reading => reading.id) } });
  return readings;
};

/** Follows a health store: adds and updates its records by `externalId`, and removes those that it deleted. */
export const syncMeasurements = (person, { items, deletedExternalIds = [] }, t) => {
  const { records, refused } = checkItems(items, t);

  return changeReadings(person, async touch => {
    const wanted = await withoutDiscarded(person, [...records.values()]);
    const stored = await readStored(person, wanted);
    const written = [];
    for (const record of wanted) {
      const row = stored.get(record.externalId);
      if (isUnchanged(record, row?.syncedAs)) {
        await moveToSyncedTime(row, record, touch);
      } else {
        written.push(record);
      }
    }
    await writeRecords(person, written);
    const replaced = written.flatMap(record => stored.get(record.externalId) ?? []);
    const removed = await removeRecords(person, deletedExternalIds);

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
