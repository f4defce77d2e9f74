import { quarantinedOf, usableOf } from '@ambervial/domain/stock/batchParts';
import { isNothing, quantityOf } from '@ambervial/domain/stock/quantity';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import RecallDialog from '../../recalls/components/RecallDialog';
import AdjustDialog from './AdjustDialog';
import CorrectBatchDialog from './CorrectBatchDialog';
import QuarantineDialog from './QuarantineDialog';

const BatchActions = ({ product, batch, isExpired }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const [chosen, choose] = useState();
  const hasUnits = !isNothing(batch);
  const dialog = { product, onClose: () => choose(undefined) };
  const sendBack = () =>
    navigation.navigate('SupplierReturnForm', {
      productId: product.id,
      batchId: batch.id,
      supplierId: batch.supplierId,
    });

  // Each action that this role may take on this batch, as the dialog that it opens. Sending back has a screen.
  const actions = {
    writeOff: can('write', 'inventory') && isExpired && hasUnits && !product.controlled && (
      <AdjustDialog
        {...dialog}
        batches={[batch]}
        prefill={{ kind: 'expired', ...quantityOf(batch) }}
      />
    ),
    sendBack: can('write', 'procurement') && hasUnits,
    quarantine: !isNothing(usableOf(batch)) && <QuarantineDialog {...dialog} batch={batch} />,
    release: can('write', 'quarantine') && !isNothing(quarantinedOf(batch)) && !batch.recalled && (
      <QuarantineDialog releases {...dialog} batch={batch} />
    ),
    correct: can('write', 'inventory') && <CorrectBatchDialog {...dialog} batch={batch} />,
    recall: can('write', 'quarantine') && batch.batchNo && !batch.recalled && (
      <RecallDialog {...dialog} batchNo={batch.batchNo} />
    ),
  };

  return (
    <>
      <Row wrap gap={2}>
        {Object.keys(actions)
          .filter(action => actions[action])
          .map(action => (
            <Button
              key={action}
              grow
              kind={action === 'recall' ? 'danger' : 'secondary'}
              label={t(`inventory.batchAction.${action}`)}
              onPress={action === 'sendBack' ? sendBack : () => choose(action)}
            />
          ))}
      </Row>
      {actions[chosen]}
    </>
  );
};

export default BatchActions;
