import { branchOf } from '@ambervial/domain/branchReach';
import { NotFound } from '@ambervial/domain/errors';
import { createFormat } from '@ambervial/domain/format';
import { describeShelfLabel } from '@ambervial/domain/labels/describeShelfLabel';
import { Branch, Product } from '../../../db/models/index.js';
import { inPrintThread } from '../../../documents/printJobs/printJob.js';
import { FileReply } from '../../../http/FileReply.js';

const RENDERER = new URL('./renderShelfLabels.js', import.meta.url);

export const printShelfLabels = async (
  { staff, t, language },
  { branchId, productIds, printer },
) => {
  const [branch, products] = await Promise.all([
    Branch.findByPk(branchOf(staff, branchId).id),
    Product.ofTenant(staff).findAll({
      where: { id: productIds },
      order: ['shelf', 'sortName', 'id'],
    }),
  ]);
  if (products.length < new Set(productIds).size) {
    throw new NotFound();
  }
  const format = createFormat({ language, currency: staff.tenant.currency });
  const labels = products.map(product => describeShelfLabel(product, staff.tenant, t, format));

  const data = await inPrintThread(RENDERER, {
    labels,
    labelSize: branch.labelSize,
    language,
    printer,
  });
  return printer
    ? { data }
    : new FileReply({ name: t('printing.shelf.fileName'), content: Buffer.from(data) });
};
