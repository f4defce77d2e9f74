import { randomUUID } from 'node:crypto';

export default {
  'POST /writes/:id/outcome': {
    allow: ['customer'],
    prepare: async ({ customer }) => {
      const writeId = randomUUID();
      const reading = await customer
        .with({ headers: { 'X-Write-Id': writeId } })
        .post('/measurements', { type: 'weight', value1: 70, takenAt: new Date().toISOString() });
      return { path: `/writes/${writeId}/outcome`, hides: reading.id };
    },
  },
};
