const allow = ['customer'];
const reading = { type: 'weight', value1: 72.5 };

const onRow = (collection, details) => request => ({
  allow,
  prepare: async ({ customer }) => {
    const { id } = await customer.post(collection, details);
    return request({ id, path: `${collection}/${id}` });
  },
});
const onReading = onRow('/measurements', reading);
const onEnrollment = onRow('/enrollments', { program: 'bp' });

const hidden = ({ id }) => ({ hides: id });
const named = ({ path }) => ({ path });

export default {
  'GET /me/health-summary': onReading(hidden),
  'GET /measurements': onReading(hidden),
  'GET /measurements/trends': onReading(hidden),
  'GET /measurements/long-trend': {
    allow,
    prepare: () => ({ path: '/measurements/long-trend?type=weight' }),
  },
  'GET /measurements/:id': onReading(named),
  'POST /measurements': { allow, prepare: () => ({ body: reading }) },
  'POST /measurements/bulk': {
    allow,
    prepare: () => ({ body: { items: [{ ...reading, externalId: 'scale-1' }] } }),
  },
  'PATCH /measurements/:id': onReading(({ path }) => ({ path, body: { value1: 73 } })),
  'POST /measurements/:id/view': onReading(({ path }) => ({ path: `${path}/view` })),
  'DELETE /measurements/:id': onReading(named),
  'GET /enrollments': onEnrollment(hidden),
  'GET /enrollments/:id': onEnrollment(named),
  'POST /enrollments': { allow, prepare: () => ({ body: { program: 'bp' } }) },
  'PATCH /enrollments/:id': onEnrollment(({ path }) => ({
    path,
    body: { targets: { systolic: 135 } },
  })),
  'DELETE /enrollments/:id': onEnrollment(named),
};
