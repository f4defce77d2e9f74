import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePharmacyContactsQuery } from '../../../../api/threads';
import { ToolButton } from '../../../../components';

const AskButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contacts = [] } = usePharmacyContactsQuery();
  const unread = contacts.reduce((sum, { thread }) => sum + (thread?.unread ?? 0), 0);

  return (
    <ToolButton
      icon={unread > 0 ? 'message-badge' : 'message-text'}
      label={t(unread > 0 ? 'messaging.ask.titleWithUnread' : 'messaging.ask.title', { unread })}
      onPress={() => navigation.navigate('AskPharmacist')}
    />
  );
};

export default AskButton;
