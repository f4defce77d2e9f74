import { useTranslation } from 'react-i18next';
import { useOrderThreadQuery } from '../../../api/threads';
import { Card, QueryView, Screen } from '../../../components';
import Conversation from './components/Conversation';
import { threadTitle } from './threadTitle';

const ThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrderThreadQuery(route.params.orderId);

  return (
    <Screen
      fixed
      narrow
      title={query.currentData ? threadTitle(t, query.currentData) : t('messaging.messages')}
    >
      <QueryView quiet query={query}>
        {thread => (
          <Card grow>
            <Conversation key={thread.id} thread={thread} />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
};

export default ThreadScreen;
