import { FIRST_SYNC_DAYS } from '@ambervial/domain/health/deviceRecords';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Dialog, ProgressBar, Row, Text } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useDevice } from '../../../../hooks/useDevice';
import { useConnectedHealth } from '../useConnectedHealth';
import SyncReport from './SyncReport';

/** Syncs as it opens, or first asks for consent where this account has given none on this tablet. */
const SyncDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { healthStore } = useDevice();
  const { isConnected, lastSync, connect, sync } = useConnectedHealth();
  const [progress, setProgress] = useState();
  const [error, setError] = useState();
  const [run, isBusy] = useAction(async () => {
    setError(undefined);
    setProgress(undefined);
    if (!isConnected) {
      await connect();
    }
    await sync(setProgress);
  }, setError);

  const syncIfConnected = useEffectEvent(() => isConnected && run());
  useEffect(() => {
    syncIfConnected();
  }, []);

  const store = t(`health.sync.store.${healthStore.name}`);
  const isAsking = !isConnected && !isBusy;
  const step = progress
    ? t('health.sync.reading', { name: t(`health.type.${progress.type}`) })
    : t('health.sync.starting');

  return (
    <Dialog
      title={t('health.sync.title', { store })}
      onClose={onClose}
      footer={
        isAsking ? (
          <>
            <Button kind="secondary" label={t('common.notNow')} onPress={onClose} />
            <Button label={t('health.sync.consent.agree')} onPress={run} />
          </>
        ) : (
          <>
            <Button
              key="again"
              kind="secondary"
              icon="sync"
              label={t('health.sync.again')}
              busy={isBusy}
              onPress={run}
            />
            <Button key="done" label={t('common.done')} onPress={onClose} />
          </>
        )
      }
    >
      {error && <Banner tone="caution" message={error.message} />}
      {isAsking && (
        <>
          <Text>{t('health.sync.consent.what', { store, days: FIRST_SYNC_DAYS })}</Text>
          <Banner
            icon="account"
            title={t('health.sync.consent.question')}
            message={t('health.sync.consent.why')}
          />
        </>
      )}
      {isBusy && (
        <Column gap={2}>
          <Text>{step}</Text>
          <ProgressBar label={step} share={progress?.share ?? 0} />
        </Column>
      )}
      {isConnected && !isBusy && lastSync && <SyncReport {...lastSync} />}
      {(isConnected || error?.code === 'health.sync.denied') && (
        <Row>
          <Button
            kind="link"
            label={t('health.sync.settings', { store })}
            onPress={healthStore.openSettings}
          />
        </Row>
      )}
    </Dialog>
  );
};

export default SyncDialog;
