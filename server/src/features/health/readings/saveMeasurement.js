import { Conflict } from '@ambervial/domain/errors';
import { checkReading } from '@ambervial/domain/health/checkReading';
import { isRunningDay } from '@ambervial/domain/health/deviceRecords';
import { dateIn } from '@ambervial/domain/time';
import { createOnce } from '../../../db/createOnce.js';
import { DiscardedRecord, Measurement } from '../../../db/models/index.js';
import { changeReadings } from './dayTotals.js';
import { findMeasurement } from './readMeasurements.js';

/** Only such a change brings a reading's card and banner back. Adding a note does not. */
export const changesVerdict = changes =>
  ['value1', 'value2', 'unit', 'takenAt'].some(field => field in changes);

export const enteredNow = reading => ({
  ...checkReading(reading, Date.now()),
  recordedAt: new Date(),
});

const findChangeable = async (person, id) => {
  const reading = await findMeasurement(person, id);
  if (reading.source === 'pharmacy') {
    throw new Conflict('consents.pharmacyReading');
  }
  return reading;
};

export const createMeasurement = (person, details) =>
  createOnce({
    id: details.id,
    sameAs: [person.id, details],
    find: () => findMeasurement(person, details.id),
    create: () =>
      changeReadings(person, async touch => {
        const reading = await Measurement.create({ ...enteredNow(details), profileId: person.id });
        touch(reading);
        return reading;
      }),
  });

export const updateMeasurement = (person, id, changes) =>
  changeReadings(person, async touch => {
    const reading = await findChangeable(person, id);
    const edited = { ...reading.get(), ...changes, ...(changes.takenAt && { untimed: false }) };
    const corrected = changesVerdict(changes)
      ? enteredNow({ ...edited, viewed: false })
      : checkReading(edited, Date.now());
    [reading, corrected].forEach(touch);
    return reading.update(corrected);
  });

export const markViewed = (person, id) =>
  changeReadings(person, async touch => {
    const reading = await findMeasurement(person, id);
    touch(reading);
    return reading.update({ viewed: true });
  });

export const deleteMeasurement = (person, id) =>
  changeReadings(person, async touch => {
    const reading = await findChangeable(person, id);
    await reading.destroy();
    touch(reading);
    if (reading.externalId && !reading.importId) {
      const isRunning = isRunningDay(reading, dateIn(Date.now(), person.timeZone));
      await DiscardedRecord.upsert({
        profileId: person.id,
        externalId: reading.externalId,
        syncedAs: isRunning ? reading.syncedAs : null,
      });
    }
  });
