import { productSchema } from '@ambervial/domain/schemas/products';
import { csvReply } from '../../../documents/csvReply.js';
import { findProducts } from '../search/findProducts.js';

/** The products on sale, under headers that the import knows. */
export const exportProducts = ({ tenantId }, { t, language }) =>
  csvReply({
    name: 'products.csv',
    language,
    columns: Object.keys(productSchema.shape).map(field => ({
      title: t(`products.field.${field}`),
      value: product =>
        field === 'rxRequired'
          ? t(product.rxRequired ? 'products.yes' : 'products.no')
          : product[field],
      isNumber: ['price', 'taxRate'].includes(field),
    })),
    readPage: page => findProducts({ tenantId }, page),
  });
