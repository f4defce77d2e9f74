import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeSource } from '@ambervial/domain/supplierReturns/describeSource';
import { useTranslation } from 'react-i18next';
import { useReturnableBatchesQuery } from '../../../../api/suppliers';
import { Badge, Card, Dialog, ListRow, QueryView, Text } from '../../../../components';
import Quantity from '../../../../components/stock/Quantity';
import { useFormat } from '../../../../hooks/useFormat';

const BatchPicker = ({ product, branchId, lines, onPick, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const renderBatch = batch => {
    const isListed = lines.some(line => line.batchId === batch.id);
    const pick = () => {
      onClose();
      onPick(batch);
    };
    return (
      <ListRow
        key={batch.id}
        title={describeSource(batch, t, format)}
        subtitle={batch.supplierName}
        trailing={<Quantity bold of={batch} />}
        onPress={isListed ? undefined : pick}
      >
        {isListed && <Badge label={t('products.lines.listed')} />}
      </ListRow>
    );
  };

  return (
    <Dialog title={productLabel(product)} onClose={onClose}>
      <QueryView query={useReturnableBatchesQuery({ productId: product.id, branchId })}>
        {({ items }) => (
          <>
            <Text>{t(items.length > 0 ? 'suppliers.whichBatch' : 'suppliers.noBatches')}</Text>
            <Card divided nested>
              {items.map(renderBatch)}
            </Card>
          </>
        )}
      </QueryView>
    </Dialog>
  );
};

export default BatchPicker;
