import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useOwingCounts } from '../../owings/useOwingCounts';

const PatientsTabs = tabs => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const inStock = useOwingCounts()?.inStock;
  const options = [
    { value: 'records', label: t('owings.recordsTab') },
    can('read', 'followUp') && { value: 'followUp', label: t('followUp.title') },
    { value: 'owings', label: t(inStock ? 'owings.titleWithStock' : 'owings.title', { inStock }) },
    { value: 'programs', label: t('followUp.figures.title') },
    { value: 'pairs', label: t('checks.pairs.title') },
  ].filter(Boolean);

  return <Tabs options={options} {...tabs} />;
};

export default PatientsTabs;
