import { dateIn } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { ActionCard, Card, Column, EmptyState, Section, Skeleton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import DoseList from '../../medicines/components/DoseList';
import CalmActions from './CalmActions';
import TakeAllButton from './TakeAllButton';

/** What needs attention, then the rest of the day's doses, with `asNeeded` before those that are done. */
const Agenda = ({ cards, isLoading, isCalm, unlogged, asNeeded, onLogReading, ...doses }) => {
  const { t } = useTranslation();
  const today = dateIn(Date.now(), useFormat().timeZone);
  const listOf = name =>
    doses[name].length > 0 && (
      <Section title={t(`today.${name}`)}>
        <DoseList doses={doses[name]} today={today} />
      </Section>
    );

  return (
    <Column gap={4}>
      {cards.length > 0 && (
        <Section title={t('today.attention')} action={<TakeAllButton unlogged={unlogged} />}>
          {cards.map(card => (
            <ActionCard key={card.key} card={card} />
          ))}
        </Section>
      )}
      {cards.length === 0 && isLoading && <Skeleton rows={2} />}
      {isCalm && (
        <Card>
          <EmptyState
            icon="check-circle"
            tone="good"
            title={t('today.empty')}
            message={t('today.emptyHint')}
            action={<CalmActions onLogReading={onLogReading} />}
          />
        </Card>
      )}
      {listOf('earlier')}
      {listOf('later')}
      {asNeeded}
      {listOf('logged')}
    </Column>
  );
};

export default Agenda;
