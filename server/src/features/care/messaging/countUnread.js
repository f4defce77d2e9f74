import { col, fn, Op } from 'sequelize';
import { visibleThreads } from './visibleThreads.js';

const countAfter = async (readMark, threads) => {
  const [{ written, read }] = await threads.findAll({
    attributes: [
      [fn('sum', col('last_number')), 'written'],
      [fn('sum', readMark), 'read'],
    ],
    where: { lastNumber: { [Op.gt]: readMark } },
    raw: true,
  });
  return Number(written) - Number(read);
};

export const countUnread = async caller => {
  const ownMark = col('member.read_number');
  const markOnCustomers = caller.staff ? col('staff_read_number') : ownMark;
  return {
    customers: await countAfter(markOnCustomers, visibleThreads(caller, 'customers')),
    staff: caller.staff ? await countAfter(ownMark, visibleThreads(caller, 'staff')) : 0,
  };
};
