import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import Button from '../controls/Button';

/** Opens the order's conversation, for staff who may write to customers. */
const MessageButton = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();

  return (
    can('write', 'customerThreads') &&
    order.profileId && (
      <Button
        kind="secondary"
        icon="chat"
        label={t('orderQueue.message')}
        onPress={() => navigation.navigate('Thread', { orderId: order.id })}
      />
    )
  );
};

export default MessageButton;
