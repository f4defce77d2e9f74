import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict } from '@ambervial/domain/errors';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { returnableOf } from '@ambervial/domain/sales/priceRefund';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { wholeList } from '../../../db/wholeList.js';
import { csvReply } from '../../../documents/csvReply.js';
import { claimPdf } from './claimPdf.js';
import { readClaimedGoods } from './queries.js';
import { readClaim } from './readClaims.js';
import { auditClaim } from './recordClaimChange.js';

const TEXT_COLUMNS = [
  'claim',
  'providerNo',
  'date',
  'branch',
  'receiptNo',
  'patientName',
  'memberNo',
  'paymentRef',
  'prescriptionRef',
  'prescriber',
  'items',
];
const NUMBER_COLUMNS = ['price', 'amount'];

const totalOf = lines => sumOf(lines.map(line => line.total));

/** What the insurer is told of each sale. It learns nothing of lines that were left out or came back. */
const describeSales = async ({ staff, t }, claim) => {
  const goods = new Map((await readClaimedGoods(claim.id)).map(sale => [sale.saleId, sale]));

  return claim.lines
    .filter(line => line.outcome !== 'refunded')
    .map(line => {
      if (!goods.has(line.saleId)) {
        throw new Conflict('insurers.claimChanged');
      }
      const { items, returned, ...sale } = goods.get(line.saleId);
      return {
        ...line,
        ...sale,
        price: toMoney(totalOf(items).minus(totalOf(returned)), staff.tenant.currency),
        claim: claim.reference,
        providerNo: claim.insurer.providerNo,
        branch: branchOf(staff, line.branchId).name,
        paymentRef: line.paymentRef === line.memberNo ? null : line.paymentRef,
        items: returnableOf({ items, refunds: [{ lines: returned }] }).map(
          item => `${describeQuantity(item, t)} × ${item.name}`,
        ),
      };
    });
};

const claimCsv = ({ t, language }, { name, sales }) =>
  csvReply({
    name,
    language,
    readPage: () => wholeList(sales),
    columns: [...TEXT_COLUMNS, ...NUMBER_COLUMNS].map(field => ({
      title: t(`insurers.column.${field}`),
      value: sale => (field === 'items' ? sale.items.join(', ') : sale[field]),
      isNumber: NUMBER_COLUMNS.includes(field),
    })),
  });

const FILES = { csv: claimCsv, pdf: claimPdf };

/** Only a claim's files name medicines, so taking one is audited. */
export const serveClaim = async call => {
  const { staff, params, query, t } = call;
  const claim = await readClaim(staff, params.id);
  if (query.format === 'json') {
    return claim;
  }
  if (claim.cancelReason) {
    throw new Conflict('balances.alreadyCancelled');
  }
  await auditClaim(staff, 'claim.exported', claim);
  return FILES[query.format](call, {
    claim,
    name: t('insurers.fileName', { reference: claim.reference, type: query.format }),
    sales: await describeSales(call, claim),
  });
};
