import { createFormat } from '@ambervial/domain/format';
import { deliveryLabel } from '@ambervial/domain/procurement/deliveryLabel';
import { costOfLines, hasCost } from '@ambervial/domain/procurement/purchaseOrders';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { Branch } from '../../../db/models/index.js';
import { pdfReply } from '../../../documents/pdfReply.js';
import { pdfTable } from '../../../documents/pdfTable.js';
import { findSupplier } from '../suppliers/readSuppliers.js';

const party = (heading, ...lines) => [
  { text: heading, style: 'heading' },
  ...lines.filter(Boolean),
];

export const purchaseOrderPdf = async (staff, order, { t, language }) => {
  const [branch, supplier] = await Promise.all([
    Branch.findByPk(order.branchId),
    findSupplier(staff, order.supplierId),
  ]);
  const format = createFormat({
    language,
    timeZone: branch.timeZone,
    currency: staff.tenant.currency,
  });
  const numbered = { number: order.number };

  const rows = order.lines.map(line => [
    [productLabel(line), { text: `  ${packLabel(line)}`, style: 'muted' }],
    line.barcode ?? '',
    format.number(line.qty),
    hasCost(line) ? format.unitCost(line.unitCost) : '',
    hasCost(line) ? format.unitCost(costOfLines([line])) : t('procurement.notKnown'),
  ]);
  const total = order.lines.every(hasCost)
    ? format.money(order.orderedTotal)
    : t('procurement.notKnown');
  const charges = order.deliveries.map(delivery =>
    [
      deliveryLabel(delivery, t),
      format.date(delivery.invoiceDate),
      format.money(delivery.total),
    ].join(' · '),
  );

  return pdfReply(t('procurement.fileName', numbered), {
    language,
    content: [
      { text: t('procurement.numbered', numbered), style: 'title' },
      {
        text: `${t(`procurement.status.${order.status}`)} · ${format.date(order.submittedAt ?? order.createdAt)}`,
        style: 'muted',
      },
      {
        columnGap: 24,
        columns: [
          party(
            t('procurement.supplier'),
            supplier.name,
            supplier.contact,
            supplier.phone,
            supplier.email,
            supplier.terms && t('procurement.terms', { terms: supplier.terms }),
          ),
          party(
            t('procurement.deliverTo'),
            `${staff.tenant.name}, ${branch.name}`,
            branch.address,
            branch.phone,
          ),
        ],
      },
      pdfTable(
        ['product', 'barcode', 'quantity', 'unitCost', 'total'].map(title =>
          t(`procurement.${title}`),
        ),
        [...rows, [t('procurement.total'), '', '', '', total]],
        { hasTotal: true },
      ),
      order.note ?? '',
      charges.length > 0 ? party(t('procurement.charged'), ...charges) : '',
    ],
  });
};
