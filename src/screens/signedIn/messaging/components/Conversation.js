import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMessagesInfiniteQuery, useThreadQuery } from '../../../../api/threads';
import { Banner, Column, EmptyState, PagedList, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useReadMark } from '../useReadMark';
import Composer from './Composer';
import MessageBubble from './MessageBubble';

// Scrolled back by less than this, the latest message is still in view.
const SCROLL_SLACK = 24;

/** `isCovered` says that a dialog lies over it. */
const Conversation = ({ thread, isCovered }) => {
  const { t } = useTranslation();
  const { membership } = useWorkspace();
  const messages = useMessagesInfiniteQuery(thread.id);
  const current = useThreadQuery(thread.id, { skip: !thread.patientId });
  const { ended } = current.currentData ?? thread;
  const customerHint = thread.patientId ? 'messaging.ask.hint' : 'messaging.customerHint';
  const list = useRef();
  const [isScrolledBack, setScrolledBack] = useState(false);
  const latest = itemsOf(messages.data)[0]?.number;
  const readNumber = useReadMark(thread.id, isCovered || isScrolledBack ? undefined : latest);
  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  // What was unlinked or erased must not stay on screen as the last answer.
  if (messages.error?.status === 404) {
    return <EmptyState icon="message-text" title={t('messaging.gone')} />;
  }
  return (
    <>
      <Column grow>
        <PagedList
          bare
          inverted
          ref={list}
          query={messages}
          ItemSeparatorComponent={null}
          onScroll={event => setScrolledBack(event.nativeEvent.contentOffset.y > SCROLL_SLACK)}
          empty={
            <EmptyState
              icon="message-text"
              title={t('messaging.noMessages')}
              message={t(membership ? 'messaging.staffHint' : customerHint)}
            />
          }
          renderItem={message => <MessageBubble message={message} thread={thread} />}
        />
      </Column>
      {ended ? (
        <Banner message={t(`messaging.ended.${ended}`)} />
      ) : (
        <Composer threadId={thread.id} readNumber={readNumber} onSent={showLatest} />
      )}
      {thread.patientId && !ended && (
        <Text variant="secondary">
          {t(membership ? 'messaging.ask.notWatchedForStaff' : 'messaging.ask.notWatched')}
        </Text>
      )}
    </>
  );
};

export default Conversation;
