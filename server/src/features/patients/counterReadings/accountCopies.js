import { CounterReading, Measurement } from '../../../db/models/index.js';
import { changeReadings } from '../../health/readings/dayTotals.js';

const source = 'pharmacy';

/** Puts readings of a locked record into the Health of its account, if it has one. */
export const addCopies = async (patient, readings) => {
  const { profileId } = patient;
  if (profileId && readings.length > 0) {
    const pharmacyName = (await patient.getTenant()).publicName;
    await changeReadings({ id: profileId }, touch => {
      readings.forEach(touch);
      return Measurement.bulkCreate(
        readings.map(reading => ({ ...reading.get(), profileId, source, pharmacyName })),
        { ignoreDuplicates: true, returning: false },
      );
    });
  }
};

export const removeCopies = async ({ profileId }, readings) => {
  if (profileId && readings.length > 0) {
    await changeReadings({ id: profileId }, touch => {
      readings.forEach(touch);
      return Measurement.destroy({
        where: { id: readings.map(({ id }) => id), profileId, source },
      });
    });
  }
};

const readingsOn = patient => CounterReading.findAll({ where: { patientId: patient.id } });

export const showCounterReadings = async ({ patient }) =>
  addCopies(patient, await readingsOn(patient));

export const hideCounterReadings = async ({ patient, profileId }) =>
  removeCopies({ profileId }, await readingsOn(patient));
