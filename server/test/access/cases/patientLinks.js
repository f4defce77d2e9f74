import { linkCodeOf } from '../../support/patientLinks.js';
import { createLinkedPatient, createPatient } from '../../support/patients.js';

const onLink = (rule, request) => ({
  ...rule,
  prepare: async ({ pharmacy, customer }) => request(await createLinkedPatient(pharmacy, customer)),
});
const ownerOnly = { allow: ['customer'] };
const pharmacistOnly = { allow: ['pharmacist'], tenantWide: true };

export default {
  'POST /me/link-codes': ownerOnly,
  'GET /me/patient-links': onLink(ownerOnly, ({ id }) => ({ hides: id })),
  'DELETE /me/patient-links/:id': onLink(ownerOnly, ({ id }) => ({
    path: `/me/patient-links/${id}`,
  })),
  'POST /patients/:id/link': {
    ...pharmacistOnly,
    prepare: async ({ pharmacy, customer }) => ({
      path: `/patients/${(await createPatient(pharmacy)).id}/link`,
      body: { code: await linkCodeOf(customer) },
    }),
  },
  'DELETE /patients/:id/link': onLink(pharmacistOnly, ({ id }) => ({
    path: `/patients/${id}/link`,
  })),
};
