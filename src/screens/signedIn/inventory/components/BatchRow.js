import { quarantinedOf } from '@ambervial/domain/stock/batchParts';
import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, DetailRow, FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import ExpiryBadge from '../../batches/components/ExpiryBadge';
import BatchActions from './BatchActions';

const BatchRow = ({ product, batch }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const quarantined = quarantinedOf(batch);

  return (
    <>
      <FigureRow
        title={batch.batchNo ?? t('inventory.cameOn', { date: format.date(batch.receivedAt) })}
        subtitle={batch.expiry && format.date(batch.expiry)}
        figure={describeQuantity(batch, t)}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        {batch.recalled ? (
          <Badge tone="danger" label={t('inventory.recalled')} />
        ) : (
          <>
            <ExpiryBadge expiry={batch.expiry} today={today} />
            {!isNothing(quarantined) && (
              <Badge
                tone="info"
                label={t('inventory.quarantined', { quantity: describeQuantity(quarantined, t) })}
              />
            )}
          </>
        )}
      </FigureRow>
      {isOpen && (
        <Column gap={2} padding={2}>
          <DetailRow
            label={t('inventory.field.costPrice', { context: product.sellLoose && 'box' })}
            value={format.unitCost(batch.costPrice)}
          />
          <DetailRow label={t('inventory.supplier')} value={batch.supplierName} />
          <DetailRow label={t('inventory.receivedOn')} value={format.date(batch.receivedAt)} />
          <BatchActions product={product} batch={batch} isExpired={batch.expiry < today} />
        </Column>
      )}
    </>
  );
};

export default memo(BatchRow);
