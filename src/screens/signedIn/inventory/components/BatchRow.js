import { useState } from 'react';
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

  return (
    <>
      <FigureRow
        title={batch.batchNo}
        subtitle={format.date(batch.expiry)}
        figure={format.number(batch.qty)}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        {batch.recalled ? (
          <Badge tone="danger" label={t('inventory.recalled')} />
        ) : (
          <>
            <ExpiryBadge expiry={batch.expiry} today={today} />
            {batch.quarantinedQty > 0 && (
              <Badge
                tone="info"
                label={t('inventory.quarantined', { units: batch.quarantinedQty })}
              />
            )}
          </>
        )}
      </FigureRow>
      {isOpen && (
        <Column gap={2} padding={2}>
          <DetailRow
            label={t('inventory.field.costPrice')}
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

export default BatchRow;
