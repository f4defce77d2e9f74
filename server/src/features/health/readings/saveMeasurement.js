import { found } from '@ambervial/domain/errors';
import { checkReading } from '@ambervial/domain/health/checkReading';
import { isRunningDay } from '@ambervial/domain/health/deviceRecords';
import { dateIn } from '@ambervial/domain/time';
import { createOnce } from '../../../db/createOnce.js';
import { DiscardedRecord, Measurement } from '../../../db/models/index.js';
import { changeReadings } from './days.js';
import { findMeasurement } from './readMeasurements.js';

const enteredNow = reading => ({ ...checkReading(reading, Date.now()), recordedAt: new Date() });

export const createMeasurement = (person, details) => {
  const find = () => findMeasurement(person, details.id);

  return createOnce({
    id: details.id,
    sameAs: [person.id, details],
    find,
    create: () =>
      changeReadings(person, async touch => {
        touch(await Measurement.create({ ...enteredNow(details), profileId: person.id }));
        return find();
      }),
  });
};

export const updateMeasurement = (person, id, changes) =>
  changeReadings(person, async touch => {
    const before = await findMeasurement(person, id);
    const after = enteredNow({ ...before, ...changes, viewed: false });
    await Measurement.update(after, { where: { id } });
    [before, after].forEach(touch);
    return after;
  });

export const markViewed = (person, id) =>
  changeReadings(person, async touch => {
    const reading = await findMeasurement(person, id);
    await Measurement.update({ viewed: true }, { where: { id } });
    touch(reading);
    return { ...reading, viewed: true };
  });

export const deleteMeasurement = (person, id) =>
  changeReadings(person, async touch => {
    const reading = found(await Measurement.findOne({ where: { id, profileId: person.id } }));
    await reading.destroy();
    touch(reading);
    if (reading.externalId) {
      const isRunning = isRunningDay(reading, dateIn(Date.now(), person.timeZone));
      await DiscardedRecord.upsert({
        profileId: person.id,
        externalId: reading.externalId,
        syncedAs: isRunning ? reading.syncedAs : null,
      });
    }
  });
