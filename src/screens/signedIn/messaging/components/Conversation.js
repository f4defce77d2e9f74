import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMarkThreadReadMutation, useMessagesInfiniteQuery } from '../../../../api/threads';
import { Column, EmptyState, PagedList } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import Composer from './Composer';
import MessageBubble from './MessageBubble';

const Conversation = ({ thread }) => {
  const { t } = useTranslation();
  const { membership } = useWorkspace();
  const messages = useMessagesInfiniteQuery(thread.id);
  const [markRead] = useMarkThreadReadMutation();
  const latest = itemsOf(messages.data)[0]?.number;

  useFocusEffect(
    useCallback(() => {
      if (latest) {
        markRead({ threadId: thread.id, number: latest });
      }
    }, [markRead, thread.id, latest]),
  );

  return (
    <>
      <Column grow>
        <PagedList
          inverted
          query={messages}
          ItemSeparatorComponent={null}
          empty={
            <EmptyState
              icon="chat"
              title={t('messaging.noMessages')}
              message={t(membership ? 'messaging.staffHint' : 'messaging.customerHint')}
            />
          }
          renderItem={message => <MessageBubble message={message} thread={thread} />}
        />
      </Column>
      <Composer threadId={thread.id} />
    </>
  );
};

export default Conversation;
