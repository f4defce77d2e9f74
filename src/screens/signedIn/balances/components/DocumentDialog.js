import { titleOfEntry } from '@ambervial/domain/balances/statement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, QueryView, Text } from '../../../../components';
import CancelDialog from './CancelDialog';

/**
 * Shows the document behind a statement's `line`, by calling its child with the `query`'s answer.
 * `cancelling` holds the props of a CancelDialog, for someone who may undo it.
 */
const DocumentDialog = ({ line, query, cancelling, action, onClose, children }) => {
  const { t } = useTranslation();
  const [isCancelling, setCancelling] = useState(false);
  const record = query.currentData;
  const reason = record?.cancelReason;

  return (
    <Dialog
      title={titleOfEntry({ ...line, isCorrection: false }, t)}
      onClose={onClose}
      footer={
        record && (
          <>
            {cancelling && !reason && (
              <Button kind="danger" label={cancelling.title} onPress={() => setCancelling(true)} />
            )}
            {action}
            <Button kind="secondary" label={t('common.done')} onPress={onClose} />
          </>
        )
      }
    >
      {reason && <Banner tone="caution" message={t('balances.cancelledBecause', { reason })} />}
      {query.error?.status === 404 ? (
        <Text>{t('balances.elsewhere')}</Text>
      ) : (
        <QueryView query={query}>{children}</QueryView>
      )}
      {isCancelling && <CancelDialog {...cancelling} onClose={() => setCancelling(false)} />}
    </Dialog>
  );
};

export default DocumentDialog;
