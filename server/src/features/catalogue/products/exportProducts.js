import { productSchema } from '@ambervial/domain/schemas/products';
import { csvReply } from '../../../documents/csvReply.js';
import { findProducts } from '../search/findProducts.js';

const cellOf = (field, value, t) => {
  if (typeof value === 'boolean') {
    return t(value ? 'products.yes' : 'products.no');
  }
  if (field === 'tracking') {
    return t(`products.tracking.${value}`);
  }
  return Array.isArray(value) ? value.join(', ') : value;
};

/** The products on sale, under headers that the import knows. */
export const exportProducts = ({ tenantId }, { t, language }) =>
  csvReply({
    name: 'products.csv',
    language,
    columns: Object.keys(productSchema.shape).map(field => ({
      title: t(`products.field.${field}`),
      value: product => cellOf(field, product[field], t),
      isNumber: ['price', 'loosePrice', 'taxRate'].includes(field),
    })),
    readPage: page => findProducts({ tenantId }, page),
  });
