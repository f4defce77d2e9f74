import { Counter } from './models/index.js';

/** The next number in one of a tenant's series, such as 'order'. The series stays locked until commit. */
export const nextNumber = async (tenantId, series) => {
  await Counter.bulkCreate([{ tenantId, series, value: 0 }], { ignoreDuplicates: true });
  const counter = await Counter.findOne({ where: { tenantId, series } });
  return (await counter.increment('value')).value;
};
