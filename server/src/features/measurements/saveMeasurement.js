import { checkReading } from '@ambervial/domain/health/checkReading';
import { createOnce } from '../../db/createOnce.js';
import { Measurement } from '../../db/models/Measurement.js';
import { queryRows, sql } from '../../db/query.js';
import { changeReadings } from './days.js';
import { findMeasurement } from './readMeasurements.js';

export const createMeasurement = (person, details) => {
  const find = () => findMeasurement(person, details.id);

  return createOnce({
    id: details.id,
    sameAs: [person.id, details],
    find,
    create: () =>
      changeReadings(person, async touch => {
        touch(
          await Measurement.create({ ...checkReading(details, Date.now()), profileId: person.id }),
        );
        return find();
      }),
  });
};

export const updateMeasurement = (person, id, changes) =>
  changeReadings(person, async touch => {
    const before = await findMeasurement(person, id);
    const after = checkReading({ ...before, viewed: false, ...changes }, Date.now());
    await Measurement.update(after, { where: { id } });
    [before, after].forEach(touch);
    return after;
  });

export const deleteMeasurement = (person, id) =>
  changeReadings(person, async touch => {
    const reading = await findMeasurement(person, id);
    await Measurement.destroy({ where: { id } });
    touch(reading);
    if (reading.externalId) {
      await queryRows(sql`
        INSERT INTO discarded_records (profile_id, external_id) VALUES (${person.id}, ${reading.externalId})
        ON CONFLICT DO NOTHING`);
    }
  });
