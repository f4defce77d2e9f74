import { useTranslation } from 'react-i18next';
import { useCustomerThreadQuery } from '../../../api/threads';
import { Screen } from '../../../components';
import ConversationCard from './components/ConversationCard';
import { threadTitle } from './threadTitle';

/** Its params are `{orderId}` or `{patientId, branchId}`. */
const ThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useCustomerThreadQuery(route.params);

  return (
    <Screen
      fixed
      narrow
      title={query.currentData ? threadTitle(t, query.currentData) : t('messaging.messages')}
    >
      <ConversationCard query={query} />
    </Screen>
  );
};

export default ThreadScreen;
