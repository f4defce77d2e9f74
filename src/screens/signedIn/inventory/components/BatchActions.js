import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import RecallDialog from '../../recalls/components/RecallDialog';
import AdjustDialog from './AdjustDialog';
import QuarantineDialog from './QuarantineDialog';

const BatchActions = ({ product, batch, isExpired }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [chosen, choose] = useState();
  const dialog = { product, onClose: () => choose(undefined) };
  const removal = kind => (
    <AdjustDialog {...dialog} batches={[batch]} prefill={{ kind, qty: batch.qty }} />
  );

  // Each action that this role may take on this batch, as the dialog that it opens.
  const actions = {
    writeOff: can('write', 'inventory') && isExpired && removal('expired'),
    sendBack: can('write', 'inventory') && batch.recalled && removal('sent_back'),
    quarantine: batch.usableQty > 0 && <QuarantineDialog {...dialog} batch={batch} />,
    release: can('write', 'quarantine') && batch.quarantinedQty > 0 && !batch.recalled && (
      <QuarantineDialog releases {...dialog} batch={batch} />
    ),
    recall: can('write', 'quarantine') && !batch.recalled && (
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
              onPress={() => choose(action)}
            />
          ))}
      </Row>
      {actions[chosen]}
    </>
  );
};

export default BatchActions;
