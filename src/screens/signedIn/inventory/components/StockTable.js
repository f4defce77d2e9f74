import { isService } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity, sellableOf } from '@ambervial/domain/stock/quantity';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, PagedTable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import ExpiryBadge from '../../batches/components/ExpiryBadge';
import { describePack } from '../../products/describePack';

const TONES = {
  in_stock: 'good',
  service: 'info',
  low: 'caution',
  expiring: 'caution',
  expired: 'danger',
  out: 'danger',
};

/** It shows the next expiry of what can be sold, or with `byExpiry` the first of all that is on hand. */
const StockTable = ({ byExpiry, ...table }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const columns = useMemo(
    () => [
      {
        title: t('inventory.product'),
        weight: 2,
        render: productLabel,
        detail: product =>
          [
            describePack(product, t),
            product.shelf && t('inventory.shelf', { shelf: product.shelf }),
          ]
            .filter(Boolean)
            .join(' · '),
      },
      {
        title: t('inventory.sellable'),
        weight: 1.2,
        isNumber: true,
        render: product => (isService(product) ? '–' : describeQuantity(sellableOf(product), t)),
      },
      {
        title: t('inventory.nextExpiry'),
        weight: 1.1,
        isMinor: true,
        render: ({ firstExpiry, nextExpiry }) => {
          const expiry = byExpiry ? firstExpiry : nextExpiry;
          return expiry && format.monthYear(expiry);
        },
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
    ],
    [t, format, today, byExpiry],
  );

  return <PagedTable {...table} columns={columns} />;
};

export default StockTable;
