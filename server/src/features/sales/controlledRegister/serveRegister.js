import { branchOf } from '@ambervial/domain/branchReach';
import { PARTICULARS, titleOfEntry } from '@ambervial/domain/register/describeEntry';
import { inZone } from '@ambervial/domain/time';
import { Branch } from '../../../db/models/index.js';
import { csvReply } from '../../../documents/csvReply.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { auditRegister } from './lockRegister.js';
import { listEntries } from './readEntries.js';
import { registerPdf } from './registerPdf.js';

const registerCsv = ({ readPage, zoneOf }, { t, language }) => {
  const column = (name, value = entry => entry[name]) => ({
    title: t(`register.field.${name}`),
    value: entry => value(entry, t),
  });
  return csvReply({
    name: t('register.fileName', { type: 'csv' }),
    language,
    readPage,
    columns: [
      column('number'),
      column('at', entry => inZone(entry.at, zoneOf(entry)).toFormat('yyyy-MM-dd HH:mm')),
      column('productName'),
      column('kind', titleOfEntry),
      column('units'),
      column('balance'),
      ...Object.entries(PARTICULARS).map(([name, words]) => column(name, words)),
    ],
  });
};

const FILES = { csv: registerCsv, pdf: registerPdf };

export const serveRegister = async call => {
  const { staff, query } = call;
  const branch = branchOf(staff, query.branchId);
  const product = await findOwnProduct(staff, query.productId);
  if (query.format === 'json') {
    return listEntries(branch, query);
  }

  const zoneAt = await readZoneHistory([branch]);
  const register = {
    branch: await Branch.findByPk(branch.id),
    product,
    readPage: page => listEntries(branch, { ...query, latestFirst: false, cursor: null, ...page }),
    zoneOf: entry => zoneAt(branch.id, entry.at),
  };
  const file = await FILES[query.format](register, call);
  await auditRegister(staff, 'register.exported', { branchId: branch.id, product });
  return file;
};
