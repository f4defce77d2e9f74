import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const SendStockButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();

  return (
    can('write', 'inventory') && (
      <ToolButton
        icon="arrow-top-right"
        label={t('inventory.transfer.new')}
        onPress={() => navigation.navigate('TransferForm')}
      />
    )
  );
};

export default SendStockButton;
