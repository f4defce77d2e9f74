import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useIsCutOff } from '../useCatalogue';

const StalePricesBanner = ({ catalogue }) => {
  const { t } = useTranslation();

  return (
    useIsCutOff(catalogue) && (
      <Banner tone="caution" icon="cloud-off-outline" message={t('pos.stale')} />
    )
  );
};

export default StalePricesBanner;
