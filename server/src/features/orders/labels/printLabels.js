import { Conflict, found } from '@ambervial/domain/errors';
import { describeLabels, describeOwingSlip } from '@ambervial/domain/labels/describeLabels';
import { isPacked, labelledLines } from '@ambervial/domain/labels/labelledLines';
import { isSubstituted, supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { Op } from 'sequelize';
import { Order } from '../../../db/models/index.js';
import { owingsOf } from '../owings/queries.js';
import { labelContext } from './labelContext.js';
import { labelsPdf } from './labelsPdf.js';

// A patient's history covers every branch, and so do the labels printed from it.
const findOrder = async (staff, id) =>
  found(
    await Order.ofTenant(staff).findOne({
      where: { id, submittedAt: { [Op.ne]: null } },
      include: [
        { association: 'timeline', separate: true, where: { status: 'ready' }, order: ['version'] },
        {
          association: 'lines',
          separate: true,
          order: ['position'],
          include: ['prescriptionItem', 'product', 'substituteProduct'],
        },
      ],
    }),
  );

const toSupply = line => {
  const { id, name, strength, form } = isSubstituted(line) ? line.substituteProduct : line.product;
  return {
    product: { id, name, strength, form, packSize: line.packSize },
    item: line.prescriptionItem,
    quantity: supplyOf(line),
  };
};

const suppliesIn = (order, productId) => {
  if (!isPacked(order)) {
    throw new Conflict('labels.refusal.notSupplied');
  }
  const supplies = labelledLines(order)
    .map(toSupply)
    .filter(({ product }) => !productId || product.id === productId);
  if (supplies.length === 0) {
    throw new Conflict('labels.refusal.none');
  }
  return supplies;
};

/** What is still owed of the order's items, and of any that were promised with it for want of stock. */
const owedWith = async (order, { branch, patient }) =>
  (await owingsOf(branch, patient.id)).filter(
    owing =>
      order.lines.some(line => line.prescriptionItemId === owing.id) ||
      owing.promisedAt >= order.submittedAt,
  );

/** An order's labels and then its owing slips, or the labels of one product alone. */
export const printLabels = async (reader, id, { productId, printer }) => {
  const order = await findOrder(reader.staff, id);
  const supplies = suppliesIn(order, productId);
  const context = await labelContext(reader, order);
  const owings = productId ? [] : await owedWith(order, context);

  const { t, format } = context;
  const { number } = order;
  const date = order.timeline[0].at;
  const labels = [
    ...supplies.flatMap(supply =>
      describeLabels({ ...context, ...supply, number, date }, t, format),
    ),
    ...owings.map(owing => describeOwingSlip({ ...context, ...owing }, t, format)),
  ];
  return labelsPdf(reader.t('labels.fileName'), labels, { ...context, printer });
};
