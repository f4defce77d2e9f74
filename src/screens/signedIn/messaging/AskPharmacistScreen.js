import { useTranslation } from 'react-i18next';
import { useCustomerThreadQuery, usePharmacyContactsQuery } from '../../../api/threads';
import { Button, EmptyState, QueryView, Screen } from '../../../components';
import ContactList from './components/ContactList';
import ConversationCard from './components/ConversationCard';
import { contactName } from './contactName';

const ConversationWith = ({ contact: { patientId, branchId, thread } }) => {
  const opened = useCustomerThreadQuery({ patientId, branchId }, { skip: Boolean(thread) });
  return <ConversationCard query={thread ? { currentData: thread } : opened} />;
};

const AskPharmacistScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = usePharmacyContactsQuery();
  const only = query.data?.length === 1 ? query.data[0] : undefined;

  const renderContacts = contacts => {
    if (contacts.length === 0) {
      return (
        <EmptyState
          icon="link-variant"
          title={t('messaging.ask.linkFirst')}
          message={t('messaging.ask.linkFirstHint')}
          action={
            <Button
              label={t('messaging.ask.link')}
              onPress={() => navigation.navigate('PharmacyRecords')}
            />
          }
        />
      );
    }
    return only ? <ConversationWith contact={only} /> : <ContactList contacts={contacts} />;
  };

  return (
    <Screen
      narrow
      fixed={Boolean(only)}
      title={t('messaging.ask.title')}
      subtitle={only && contactName(only)}
    >
      <QueryView quiet query={query}>
        {renderContacts}
      </QueryView>
    </Screen>
  );
};

export default AskPharmacistScreen;
