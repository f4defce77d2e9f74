import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import ToolButton from '../controls/ToolButton';

/** Opens the order's conversation, for staff who may write to customers. */
const MessageButton = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const hasUnread = order.unread > 0;

  return (
    can('write', 'customerThreads') &&
    order.profileId && (
      <ToolButton
        icon={hasUnread ? 'message-badge' : 'message-text'}
        label={
          hasUnread ? t('orders.newMessages', { count: order.unread }) : t('orderQueue.message')
        }
        onPress={() => navigation.navigate('Thread', { orderId: order.id })}
      />
    )
  );
};

export default MessageButton;
