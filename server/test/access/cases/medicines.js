import { addMedicine } from '../../support/medicines.js';

const scheduledAt = new Date().toISOString();

const onMedicine = request => ({
  allow: ['customer'],
  prepare: async ({ customer }) => {
    const { id } = await addMedicine(customer);
    await customer.post('/dose-logs', { medicineId: id, scheduledAt, status: 'taken' });
    return request(id);
  },
});

export default {
  'GET /medicines': onMedicine(id => ({ hides: id })),
  'GET /medicines/:id': onMedicine(id => ({ path: `/medicines/${id}` })),
  'POST /medicines': {
    allow: ['customer'],
    prepare: () => ({ body: { name: 'Ramipril', times: ['08:00'] } }),
  },
  'PATCH /medicines/:id': onMedicine(id => ({ path: `/medicines/${id}`, body: { active: false } })),
  'DELETE /medicines/:id': onMedicine(id => ({ path: `/medicines/${id}` })),
  'POST /medicines/:id/stock-additions': onMedicine(id => ({
    path: `/medicines/${id}/stock-additions`,
    body: { units: 28 },
  })),
  'GET /me/medicine-chart': onMedicine(() => ({})),
  'GET /dose-logs': onMedicine(id => ({ path: `/dose-logs?medicineId=${id}`, hides: id })),
  'POST /dose-logs': onMedicine(medicineId => ({
    body: { medicineId, scheduledAt, status: 'skipped' },
  })),
  'DELETE /dose-logs': onMedicine(id => ({
    path: `/dose-logs?medicineId=${id}&scheduledAt=${scheduledAt}`,
  })),
};
