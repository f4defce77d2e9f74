import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useIsCutOff } from '../useCatalogue';

const StalePricesBanner = ({ catalogue }) => {
  const { t } = useTranslation();
  const isCutOff = useIsCutOff(catalogue);
  const isEmpty = useSyncExternalStore(catalogue.subscribe, () =>
    catalogue.getState().copy.isEmpty(),
  );

  return (
    isCutOff &&
    !isEmpty && <Banner tone="caution" icon="cloud-off-outline" message={t('pos.stale')} />
  );
};

export default StalePricesBanner;
