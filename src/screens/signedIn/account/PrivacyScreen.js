import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Screen, Section, Text } from '../../../components';

const TOPICS = {
  kept: 'folder',
  health: 'heart',
  orders: 'mortar-pestle-plus',
  records: 'card-account-details',
  tablet: 'map-marker',
  work: 'badge-account-horizontal',
  safety: 'lock',
  choices: 'tune',
};

const PrivacyScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen narrow title={t('account.privacy.title')}>
      <Card divided>
        {Object.entries(TOPICS).map(([topic, icon]) => (
          <Row key={topic} align="flex-start" gap={4} padding={4}>
            <IconTile icon={icon} size={44} />
            <Section grow gap={1} title={t(`account.privacy.${topic}.title`)}>
              <Text>{t(`account.privacy.${topic}.text`)}</Text>
            </Section>
          </Row>
        ))}
      </Card>
    </Screen>
  );
};

export default PrivacyScreen;
