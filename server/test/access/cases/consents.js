import { EVERYTHING, joinAndShare, takeReading } from '../../support/consents.js';
import { createPatient } from '../../support/patients.js';

const whileSharing = (who, request) => ({
  allow: [who],
  prepare: async ({ customer }) => request(await joinAndShare(customer, 'bp', EVERYTHING)),
});
const readingShared = part =>
  whileSharing('pharmacist', ({ patientId }) => ({ path: `/patients/${patientId}/${part}` }));

const weight = { type: 'weight', value1: 83.25 };
const onReading = request => ({
  allow: ['pharmacist'],
  prepare: async ({ pharmacy }) =>
    request(await takeReading(pharmacy.pharmacist, await createPatient(pharmacy), weight)),
});
const showingReading = part =>
  onReading(({ patientId }) => ({ path: `/patients/${patientId}/${part}`, hides: '83.25' }));

export default {
  'GET /me/sharing': whileSharing('customer', ({ id }) => ({ hides: id })),
  'GET /patients/:id/shared-readings': readingShared('shared-readings?type=bp'),
  'GET /patients/:id/shared-medicines': readingShared('shared-medicines'),
  'GET /patients/:id/charts': showingReading('charts'),
  'GET /patients/:id/counter-chart': showingReading('counter-chart?type=weight'),
  'GET /patients/:id/counter-readings': showingReading('counter-readings'),
  'POST /patients/:id/counter-readings': onReading(({ patientId, branchId }) => ({
    path: `/patients/${patientId}/counter-readings`,
    body: { ...weight, branchId },
  })),
  'PATCH /counter-readings/:id': onReading(({ id }) => ({
    path: `/counter-readings/${id}`,
    body: { value1: 84 },
  })),
  'DELETE /counter-readings/:id': onReading(({ id }) => ({ path: `/counter-readings/${id}` })),
};
