import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatchesInfiniteQuery } from '../../../../api/stock';
import { Button, Dialog, EmptyState, PagedList, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import BatchRow from './BatchRow';

/** A batch that has run out may still need its lot corrected or recalled, for the sake of those who bought it. */
const SoldOutBatches = ({ product }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [isOpen, setOpen] = useState(false);
  const query = useBatchesInfiniteQuery(
    { branchId: branch.id, productId: product.id, soldOut: true },
    { skip: !isOpen },
  );

  return (
    <Row>
      <Button kind="link" label={t('inventory.soldOutBatches')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog fixed title={t('inventory.soldOutBatches')} onClose={() => setOpen(false)}>
          <PagedList
            bare
            ItemSeparatorComponent={null}
            query={query}
            empty={<EmptyState icon="archive" title={t('inventory.noSoldOutBatches')} />}
            renderItem={batch => <BatchRow product={product} batch={batch} />}
          />
        </Dialog>
      )}
    </Row>
  );
};

export default SoldOutBatches;
