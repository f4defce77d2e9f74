import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import AccountList from './components/AccountList';

const PatientAccountsScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen fixed title={t('credit.accounts')}>
      <AccountList />
    </Screen>
  );
};

export default PatientAccountsScreen;
