import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatchesOnHandQuery } from '../../../../api/stock';
import { Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import AdjustDialog from './AdjustDialog';

const StockActions = ({ product }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch } = useWorkspace();
  const { currentData: batches } = useBatchesOnHandQuery({
    branchId: branch.id,
    productId: product.id,
  });
  const [adjusting, setAdjusting] = useState();

  return (
    <>
      <Button
        grow
        kind="secondary"
        label={t('inventory.adjust.open')}
        disabled={!batches?.length}
        onPress={() => setAdjusting(batches)}
      />
      {!product.archived && (
        <Button
          grow
          kind="secondary"
          label={t('inventory.reorder')}
          onPress={() => navigation.navigate('PurchaseOrderForm', { productId: product.id })}
        />
      )}
      {adjusting && (
        <AdjustDialog
          product={product}
          batches={adjusting}
          onClose={() => setAdjusting(undefined)}
        />
      )}
    </>
  );
};

export default StockActions;
