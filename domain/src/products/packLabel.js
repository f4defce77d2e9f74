/** "Tablets, 20": what one selling unit of a product is. */
export const packLabel = ({ form, packSize }) =>
  packSize > 1 ? `${form ? `${form}, ` : '× '}${packSize}` : (form ?? '');
