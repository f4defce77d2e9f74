import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const DrawerOpenings = ({ openings }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    openings.length > 0 && (
      <Section title={t('shifts.openings.title')}>
        <Card divided>
          {openings.map(({ id, staffName, at }) => (
            <ListRow key={id} title={staffName} subtitle={format.dateTime(at)} />
          ))}
        </Card>
      </Section>
    )
  );
};

export default DrawerOpenings;
