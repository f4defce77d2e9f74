import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../../components';
import { contactName } from '../contactName';
import ThreadRow from './ThreadRow';

const ContactRow = ({ contact }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId, branchId, thread } = contact;
  const row = {
    title: contactName(contact),
    onPress: () => navigation.navigate('Thread', { patientId, branchId }),
  };

  return thread ? (
    <ThreadRow thread={thread} {...row} />
  ) : (
    <ListRow subtitle={t('messaging.noMessages')} {...row} />
  );
};

const ContactList = ({ contacts }) => {
  const { t } = useTranslation();

  return (
    <Section title={t('messaging.ask.choose')}>
      <Card divided>
        {contacts.map(contact => (
          <ContactRow key={contact.branchId} contact={contact} />
        ))}
      </Card>
    </Section>
  );
};

export default ContactList;
