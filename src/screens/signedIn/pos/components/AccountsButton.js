import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwingPartiesQuery } from '../../../../api/credit';
import { ToolButton } from '../../../../components';

/** Leads to repayments, in a pharmacy that has given credit. */
const AccountsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    useOwingPartiesQuery().data?.includes('patient') && (
      <ToolButton
        icon="notebook-outline"
        label={t('credit.accounts')}
        onPress={() => navigation.navigate('PatientAccounts')}
      />
    )
  );
};

export default AccountsButton;
