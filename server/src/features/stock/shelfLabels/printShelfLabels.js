import { branchOf } from '@ambervial/domain/branchReach';
import { NotFound } from '@ambervial/domain/errors';
import { createFormat } from '@ambervial/domain/format';
import { describeShelfLabel } from '@ambervial/domain/labels/describeShelfLabel';
import { Branch, Product } from '../../../db/models/index.js';
import { isShortRun } from '../../../documents/labels/labelRoll.js';
import { pdfOrPrintJob } from '../../../documents/printJobs/printJob.js';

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

  const drawing = {
    drawnBy: import.meta.resolve('./drawShelfLabels.js'),
    input: { labels, labelSize: branch.labelSize, language },
    isShort: isShortRun(labels),
  };
  return pdfOrPrintJob(t('printing.shelf.fileName'), drawing, printer);
};
