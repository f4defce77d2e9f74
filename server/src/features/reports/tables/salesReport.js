import { branchOf } from '@ambervial/domain/branchReach';
import { splitTakings } from '@ambervial/domain/finance/takings';
import { toMoney } from '@ambervial/domain/money';
import { inZone } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { DailySale } from '../../../db/models/index.js';
import { periodScope } from '../../finance/periods/periodScope.js';
import { sumSales } from '../../finance/takings/takings.js';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { pageOfSalesAndRefunds } from './queries.js';
import { receiptColumns, reportColumns } from './reportColumns.js';

const roundsCash = async ({ tenant }, { branchIds, from, to }) =>
  tenant.cashRounding ??
  DailySale.findOne({
    where: { branchId: branchIds, date: { [Op.between]: [from, to] }, rounding: { [Op.ne]: 0 } },
  });

export const salesReport = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const zoneAt = await readZoneHistory(scope.branches);
  // In place, since spreading a million rows leaves a gigabyte of garbage in the old heap.
  const toItem = entry =>
    Object.assign(entry, splitTakings(entry, scope.currency), {
      discount: toMoney(entry.discount, scope.currency),
      rounding: toMoney(entry.rounding, scope.currency),
      branchName: branchOf(staff, entry.branchId).name,
      time: inZone(entry.at, zoneAt(entry.branchId, entry.at)).toFormat('HH:mm'),
    });
  const showsRounding = query.format === 'csv' && (await roundsCash(staff, scope));
  const { words, figures } = reportColumns(t);
  const methods = t('terms.method', { returnObjects: true });

  return {
    fileName: t('reports.file.sales', { from: scope.from, to: scope.to }),
    readTotals: () => sumSales(scope),
    readPage: page => pageOfSalesAndRefunds(scope, toItem, page),
    columns: [
      ...receiptColumns(t),
      words('methods', entry => entry.methods.map(method => methods[method]).join(' + ')),
      ...figures('discount', 'total', 'tax', 'revenue', 'cost', 'margin'),
      ...(showsRounding ? figures('rounding') : []),
    ],
  };
};
