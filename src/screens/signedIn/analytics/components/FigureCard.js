import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Text } from '../../../../components';

/** A figure with its definition, and the way to the rows behind it. */
const FigureCard = ({ name, onOpen, children }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <Section
        title={t(`analytics.${name}.title`)}
        link={onOpen && <Button kind="link" label={t(`analytics.${name}.rows`)} onPress={onOpen} />}
      >
        {children}
        <Text variant="secondary">{t(`analytics.${name}.definition`)}</Text>
      </Section>
    </Card>
  );
};

export default FigureCard;
