import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatchesOnHandQuery } from '../../../../api/stock';
import { Button, FigureGroup, QueryView, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import BatchRow from './BatchRow';
import OpeningStockDialog from './OpeningStockDialog';
import SoldOutBatches from './SoldOutBatches';

const BatchList = ({ product }) => {
  const { t } = useTranslation();
  const { branch, can } = useWorkspace();
  const query = useBatchesOnHandQuery({ branchId: branch.id, productId: product.id });
  const [isAdding, setAdding] = useState(false);

  return (
    <FigureGroup
      title={t('inventory.batches')}
      action={
        can('write', 'inventory') && (
          <Button kind="link" label={t('inventory.opening.open')} onPress={() => setAdding(true)} />
        )
      }
    >
      <QueryView quiet query={query}>
        {batches =>
          batches.length === 0 ? (
            <Text variant="secondary">{t('inventory.noBatches')}</Text>
          ) : (
            batches.map(batch => <BatchRow key={batch.id} product={product} batch={batch} />)
          )
        }
      </QueryView>
      <SoldOutBatches product={product} />
      {isAdding && <OpeningStockDialog product={product} onClose={() => setAdding(false)} />}
    </FigureGroup>
  );
};

export default BatchList;
