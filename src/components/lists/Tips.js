import { useTranslation } from 'react-i18next';
import IconTile from '../display/IconTile';
import Card from '../layout/Card';
import Section from '../layout/Section';
import ListRow from './ListRow';

/** A few things to know. Each key of `icons` has its text, and its text + 'Hint', under `texts`. */
const Tips = ({ title, texts, icons }) => {
  const { t } = useTranslation();

  return (
    <Section title={title}>
      <Card divided>
        {Object.entries(icons).map(([tip, icon]) => (
          <ListRow
            key={tip}
            leading={<IconTile icon={icon} size={44} />}
            title={t(`${texts}.${tip}`)}
            subtitle={t(`${texts}.${tip}Hint`)}
          />
        ))}
      </Card>
    </Section>
  );
};

export default Tips;
