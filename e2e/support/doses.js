import { HOUR_MS } from '@ambervial/domain/time';
import { addMedicine } from '../../server/test/support/medicines.js';
import { createPerson } from '../../server/test/support/people.js';
import { zoneAtNoon } from '../../server/test/support/time.js';

/** Someone for whom it is about noon, with medicines added at about 06:00. */
export const patientAtNoon = async (...medicines) => {
  const patient = await createPerson({ timeZone: zoneAtNoon() });
  const addedAt = Date.now() - 6 * HOUR_MS;
  // By default the one dose is overdue and not yet missed.
  const added = medicines.map(details =>
    addMedicine(patient, { times: ['11:30'], addedAt, ...details }),
  );
  return patient.with({ medicines: await Promise.all(added) });
};

/** A card on Today, by its title, or a dose's row, as "Amlodipine 5 mg, 11:30". */
export const group = (page, name) => page.getByRole('group', { name, exact: true });

/** The statuses that the server holds, and the stock of each medicine by name. */
export const savedFor = async patient => ({
  logs: (await patient.get('/dose-logs')).items.map(log => log.status),
  stock: (await patient.get('/medicines')).items.map(medicine => medicine.stockCount),
});
