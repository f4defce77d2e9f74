import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';

const UnreadMessages = ({ order: { id, unread } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('orders.unread.title', { count: unread });
  const label = t('orders.unread.button');

  return (
    <Banner
      icon="chat"
      title={title}
      action={
        <Button
          kind="secondary"
          label={label}
          accessibleName={`${label} ${title}`}
          onPress={() => navigation.navigate('Thread', { orderId: id })}
        />
      }
    />
  );
};

export default UnreadMessages;
