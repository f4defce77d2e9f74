import { Op } from 'sequelize';
import { inLastDays } from '../../../db/inLastDays.js';
import { HomeTopUp } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

const DAYS_ON_TODAY = 7;

const include = [
  { association: 'product', attributes: ['name', 'strength', 'form'] },
  { association: 'medicine', attributes: ['name', 'strength', 'unit', 'productId'] },
];

const describeTopUp = topUp => ({
  ...topUp.product.get(),
  ...topUp.get(),
  units: Number(topUp.units),
  addedUnits: topUp.addedUnits && Number(topUp.addedUnits),
});

export const readTopUp = async (person, id) =>
  describeTopUp(await HomeTopUp.ofPerson(person).findByPk(id, { include }));

// Plasters and sun cream are not worth a card, so of the new products only those on prescription get one.
const shownOnToday = () => ({
  dismissed: false,
  at: inLastDays(DAYS_ON_TODAY),
  [Op.or]: [{ medicineId: { [Op.ne]: null } }, { '$product.rx_required$': true }],
});

/** The top-ups of one order or, without one, those that Today shows. */
export const listTopUps = async (person, { orderId }) => {
  const topUps = await HomeTopUp.ofPerson(person).findAll({
    include,
    where: { becameMedicineId: null, ...(orderId ? { orderId } : shownOnToday()) },
    order: [['at', 'DESC'], ['product', 'name'], 'id'],
  });
  return wholeList(topUps.map(describeTopUp));
};
