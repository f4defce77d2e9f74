import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePharmacyContactsQuery } from '../../../api/threads';
import { contactName } from './contactName';

/** Today's cards for what a pharmacist has written outside an order. */
export const useMessageCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePharmacyContactsQuery();

  const cardFor = contact => {
    const { patientId, branchId, thread } = contact;
    return {
      key: `pharmacist-${thread.id}`,
      icon: 'message-text',
      tone: 'info',
      title: t('messaging.ask.card', { count: thread.unread }),
      subtitle: contactName(contact),
      button: {
        label: t('messaging.read'),
        onPress: () => navigation.navigate('Thread', { patientId, branchId }),
      },
    };
  };
  const withUnread = (query.data ?? []).filter(({ thread }) => thread?.unread > 0);

  return { cards: withUnread.map(cardFor), queries: [query] };
};
