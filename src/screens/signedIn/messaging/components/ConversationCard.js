import { Card, QueryView } from '../../../../components';
import Conversation from './Conversation';

/** Fills a screen with the thread that `query` gives. */
const ConversationCard = ({ query }) => (
  <QueryView quiet query={query}>
    {thread => (
      <Card grow>
        <Conversation key={thread.id} thread={thread} />
      </Card>
    )}
  </QueryView>
);

export default ConversationCard;
