import { createSharer, recordOutcome } from '../../support/followUps.js';
import { addPressure } from '../../support/health.js';
import { createPatient } from '../../support/patients.js';

const onPatient = (allow, request) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request((await createPatient(pharmacy)).id, pharmacy),
});

export default {
  'GET /follow-ups': {
    allow: ['pharmacist'],
    prepare: async ({ pharmacy }) => ({
      hides: (await addPressure(await createSharer(pharmacy), 186, 104)).id,
    }),
  },
  'GET /patients/:id/follow-up-outcomes': onPatient(['pharmacist'], id => ({
    path: `/patients/${id}/follow-up-outcomes`,
  })),
  'POST /patients/:id/follow-up-outcomes': onPatient(['pharmacist'], id => ({
    path: `/patients/${id}/follow-up-outcomes`,
    body: { outcome: 'reached' },
  })),
  'DELETE /follow-up-outcomes/:id': onPatient(['pharmacist'], async (id, { pharmacist }) => ({
    path: `/follow-up-outcomes/${(await recordOutcome(pharmacist, id)).id}`,
  })),
  'GET /patients/:id/days-covered': onPatient(['pharmacist', 'admin'], id => ({
    path: `/patients/${id}/days-covered`,
  })),
  'GET /program-figures': {
    allow: ['pharmacist', 'admin'],
    prepare: ({ pharmacy }) => ({ path: `/program-figures?branchId=${pharmacy.branch.id}` }),
  },
};
