import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';
import { useFormat } from '../../../../hooks/useFormat';
import { useConnectedHealth } from '../useConnectedHealth';
import SyncDialog from './SyncDialog';

const ConnectedHealthToggle = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { healthStore } = useDevice();
  const { isConnected, lastSync, disconnect } = useConnectedHealth();
  const [isConnecting, setConnecting] = useState(false);

  return (
    <>
      <Toggle
        icon="sync"
        label={t('health.sync.toggle')}
        hint={
          isConnected && lastSync
            ? t('health.sync.last', { when: format.recentInSentence(lastSync.at) })
            : t('health.sync.toggleHint', { store: t(`health.sync.store.${healthStore.name}`) })
        }
        value={isConnected}
        onChange={isWanted => (isWanted ? setConnecting(true) : disconnect())}
      />
      {isConnecting && <SyncDialog onClose={() => setConnecting(false)} />}
    </>
  );
};

export default ConnectedHealthToggle;
