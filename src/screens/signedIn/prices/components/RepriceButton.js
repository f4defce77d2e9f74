import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const RepriceButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();

  return (
    can('write', 'inventory') && (
      <ToolButton
        kind="primary"
        icon="tag-multiple"
        label={t('prices.reprice')}
        onPress={() => navigation.navigate('RepricingForm')}
      />
    )
  );
};

export default RepriceButton;
