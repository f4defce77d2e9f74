import { createPatient } from '../../support/patients.js';
import { COUNTER_STAFF, CREDIT_READERS } from '../who.js';

const onPatient = (allow, request) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request(await createPatient(pharmacy), pharmacy),
});

export default {
  'GET /patients': onPatient(CREDIT_READERS, ({ id }) => ({ path: '/patients?q=sam', hides: id })),
  'GET /patient-twins': onPatient(COUNTER_STAFF, ({ id }) => ({
    path: '/patient-twins?fullName=Samuel+OConnor',
    hides: id,
  })),
  'GET /patients/:id': onPatient(CREDIT_READERS, ({ id }) => ({ path: `/patients/${id}` })),
  'GET /patients/:id/history': onPatient(['pharmacist', 'admin'], ({ id }) => ({
    path: `/patients/${id}/history`,
  })),
  'POST /patients': {
    allow: COUNTER_STAFF,
    prepare: () => ({ body: { fullName: 'Ruth Adeyemi', phone: '207 555 0142' } }),
  },
  'PATCH /patients/:id': onPatient(['pharmacist', 'finance', 'admin'], ({ id }) => ({
    path: `/patients/${id}`,
    body: { creditLimit: '50' },
  })),
  'POST /patients/:id/merges': onPatient(['pharmacist'], async ({ id }, pharmacy) => ({
    path: `/patients/${id}/merges`,
    body: { duplicateId: (await createPatient(pharmacy)).id },
  })),
};
