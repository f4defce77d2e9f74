import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export const useStockColumns = () => {
  const { t } = useTranslation();
  const format = useFormat();

  return {
    product: {
      title: t('reports.column.product'),
      weight: 2,
      render: productLabel,
      detail: packLabel,
    },
    units: {
      title: t('reports.column.qty'),
      isNumber: true,
      weight: 1.3,
      isMinor: true,
      render: row => describeQuantity(row, t),
    },
    value: {
      title: t('reports.column.value'),
      isNumber: true,
      weight: 1.4,
      render: row => format.money(row.value),
    },
  };
};
