import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { findByBarcode } from '../../../../api/products';
import { Button, EmptyState, Row, ScanButton } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useStrayScans } from '../../../../hooks/useStrayScans';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import ProductPicker from '../../products/components/ProductPicker';
import ShelfLabelList from './ShelfLabelList';

const ChosenProducts = ({ products, onChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const branchId = useWorkspace().branch.id;
  const [isPicking, setPicking] = useState(false);

  const allBut = product => products.filter(({ id }) => id !== product.id);
  const add = useLatestCallback(product =>
    allBut(product).length < LIMITS.shelfLabels
      ? onChange([product, ...allBut(product)])
      : toast(t('printing.shelf.full', { limit: LIMITS.shelfLabels }), { isError: true }),
  );
  const [scan] = useAction(async code => {
    const barcode = barcodeIn(code);
    const product = await dispatch(findByBarcode({ barcode, branchId }));
    if (!product) {
      throw new Refusal('inventory.unknownBarcode', { barcode });
    }
    add(product);
  });
  useStrayScans(scan);

  return (
    <>
      <Row>
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t('products.lines.add')}
          onPress={() => setPicking(true)}
        />
        <ScanButton onScan={scan} />
      </Row>
      <ShelfLabelList
        products={products}
        onRemove={product => onChange(allBut(product))}
        empty={
          <EmptyState
            icon="label-outline"
            title={t('printing.shelf.noneChosen')}
            message={t('printing.shelf.noneChosenHint')}
          />
        }
      />
      {isPicking && (
        <ProductPicker
          lines={products.map(({ id }) => ({ productId: id }))}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default ChosenProducts;
