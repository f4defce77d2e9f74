import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../../components';
import { useOwingCounts } from '../../owings/useOwingCounts';

const PatientsTabs = tabs => {
  const { t } = useTranslation();
  const inStock = useOwingCounts()?.inStock;
  const options = [
    { value: 'records', label: t('owings.recordsTab') },
    { value: 'owings', label: t(inStock ? 'owings.titleWithStock' : 'owings.title', { inStock }) },
    { value: 'pairs', label: t('checks.pairs.title') },
  ];

  return <Tabs options={options} {...tabs} />;
};

export default PatientsTabs;
