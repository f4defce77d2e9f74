import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { threadTitle } from '../threadTitle';

const ThreadRow = ({ thread, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      title={threadTitle(t, thread)}
      {...row}
      subtitle={format.recent(thread.activeAt)}
      trailing={
        thread.unread > 0 && (
          <Badge tone="inverse" label={t('messaging.unread', { count: thread.unread })} />
        )
      }
    >
      {thread.preview && <Text numberOfLines={1}>{thread.preview}</Text>}
    </ListRow>
  );
};

export default ThreadRow;
