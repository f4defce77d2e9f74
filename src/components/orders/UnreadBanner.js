import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';

/** Tells whoever is about to decide on an order that the other side has written. */
const UnreadBanner = ({ order: { id, unread: count } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      tone="caution"
      icon="message-badge"
      title={t('orders.newMessages', { count })}
      message={t('messaging.readFirst', { count })}
      action={
        <Button
          kind="secondary"
          label={t('messaging.read')}
          onPress={() => navigation.navigate('Thread', { orderId: id })}
        />
      }
    />
  );
};

export default UnreadBanner;
