import { useTranslation } from 'react-i18next';
import { Card, Column, Section, Text } from '../../../../components';
import ShiftRow from './ShiftRow';
import ShiftTotals from './ShiftTotals';

/** The shifts of an open till or of a day close, added up. */
const TillShifts = ({ till: { shifts, diff }, link, nested }) => {
  const { t } = useTranslation();

  return (
    <Section title={t('shifts.title')} link={link}>
      <Card divided nested={nested}>
        {shifts?.items.map(shift => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
        <Column padding={4}>
          {shifts ? (
            <ShiftTotals shifts={shifts} diff={diff} />
          ) : (
            <Text tone="muted">{t('shifts.noneSinceClose')}</Text>
          )}
        </Column>
      </Card>
    </Section>
  );
};

export default TillShifts;
