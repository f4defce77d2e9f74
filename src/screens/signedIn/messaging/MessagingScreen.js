import { THREAD_KINDS } from '@ambervial/domain/schemas/messaging';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useThreadsInfiniteQuery, useUnreadMessagesQuery } from '../../../api/threads';
import { EmptyState, PagedList, Screen, SplitView, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import Conversation from './components/Conversation';
import NewThreadDialog from './components/NewThreadDialog';
import SubjectButton from './components/SubjectButton';
import ThreadRow from './components/ThreadRow';
import { threadTitle } from './threadTitle';

const MessagingScreen = () => {
  const { t } = useTranslation();
  const writesToCustomers = useWorkspace().can('write', 'customerThreads');
  const [kind, setKind] = useState(writesToCustomers ? 'customers' : 'staff');
  const [open, setOpen] = useState();
  const [isStarting, setStarting] = useState(false);
  const threads = useThreadsInfiniteQuery({ kind });
  const { data: unread } = useUnreadMessagesQuery();

  const show = (nextKind, thread) => {
    setKind(nextKind);
    setOpen(thread);
  };
  const kinds = useOptions('messaging.kind', THREAD_KINDS, unread);

  return (
    <Screen
      fixed
      title={t('common.section.Messaging')}
      tabs={writesToCustomers && <Tabs options={kinds} value={kind} onChange={show} />}
      action={
        <ToolButton icon="plus" label={t('messaging.start')} onPress={() => setStarting(true)} />
      }
    >
      <SplitView
        fixed
        detailWidth={600}
        detailTitle={open && threadTitle(t, open)}
        detailAction={open && <SubjectButton thread={open} />}
        detail={open && <Conversation key={open.id} thread={open} isCovered={isStarting} />}
        placeholder={
          itemsOf(threads.data).length > 0 && (
            <EmptyState icon="forum" title={t('messaging.choose')} />
          )
        }
        onClose={() => setOpen(undefined)}
      >
        <PagedList
          query={threads}
          empty={
            <EmptyState
              icon="message-text"
              title={t('messaging.noThreads')}
              message={t(`messaging.noThreadsHint.${kind}`)}
            />
          }
          renderItem={thread => (
            <ThreadRow
              thread={thread}
              selected={thread.id === open?.id}
              onPress={() => setOpen(thread)}
            />
          )}
        />
      </SplitView>
      {isStarting && (
        <NewThreadDialog
          onStarted={thread => show('staff', thread)}
          onClose={() => setStarting(false)}
        />
      )}
    </Screen>
  );
};

export default MessagingScreen;
