import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Badge, Column, PagedTable, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import ExpiryBadge from './ExpiryBadge';

const TONES = {
  in_stock: 'good',
  low: 'caution',
  expiring: 'caution',
  expired: 'danger',
  out: 'danger',
};

const StockTable = ({ byExpiry, ...table }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const columns = [
    {
      title: t('inventory.product'),
      weight: 2,
      render: product => (
        <Column gap={0.5}>
          <Text bold>{productLabel(product)}</Text>
          <Text variant="secondary">{packLabel(product)}</Text>
        </Column>
      ),
    },
    {
      title: t('inventory.sellable'),
      isNumber: true,
      render: product => format.number(product.sellable),
    },
    {
      title: t('inventory.nextExpiry'),
      weight: 1.1,
      isMinor: true,
      render: ({ firstExpiry }) => firstExpiry && format.monthYear(firstExpiry),
    },
    {
      title: t('inventory.statusTitle'),
      weight: 1.3,
      render: ({ status, firstExpiry }) =>
        byExpiry && firstExpiry ? (
          <ExpiryBadge expiry={firstExpiry} today={today} />
        ) : (
          <Badge tone={TONES[status]} label={t(`inventory.status.${status}`)} />
        ),
    },
  ];
  return <PagedTable {...table} columns={columns} />;
};

export default StockTable;
