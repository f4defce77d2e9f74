import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedSnapshotQuery } from '../../../../api/orders';
import { Banner, Button, Dialog, QueryView, Text } from '../../../../components';
import SnapshotView from '../../../../components/orders/SnapshotView';
import { useFormat } from '../../../../hooks/useFormat';

/** Fetched only on a tap, so that the patient's list of who looked is true. */
const SharedDetails = ({ orderId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const snapshot = useSharedSnapshotQuery(orderId, { skip: !isOpen, refetchOnReconnect: false });

  return (
    <>
      <Banner
        icon="shield-plus"
        message={t('review.snapshot.offered')}
        action={
          <Button
            kind="secondary"
            label={t('common.view')}
            accessibleName={t('review.snapshot.open')}
            onPress={() => setOpen(true)}
          />
        }
      />
      {isOpen && (
        <Dialog title={t('review.snapshot.title')} onClose={() => setOpen(false)}>
          <QueryView query={snapshot}>
            {({ content, sharedAt }) => (
              <>
                <Text tone="muted">
                  {t('review.snapshot.sharedAt', { when: format.dateTime(sharedAt) })}
                </Text>
                <SnapshotView content={content} />
              </>
            )}
          </QueryView>
        </Dialog>
      )}
    </>
  );
};

export default SharedDetails;
