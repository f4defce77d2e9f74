import { dateIn } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, EmptyState, Section, Skeleton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import DoseList from '../../medicines/components/DoseList';
import ActionCard from './ActionCard';
import TakeAllButton from './TakeAllButton';

const LISTS = ['earlier', 'later', 'logged'];

/** What needs attention, then the rest of the day's doses. */
const Agenda = ({ cards, isLoading, isCalm, unlogged, onLogReading, ...doses }) => {
  const { t } = useTranslation();
  const today = dateIn(Date.now(), useFormat().timeZone);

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
            action={<Button icon="plus" label={t('today.logReading')} onPress={onLogReading} />}
          />
        </Card>
      )}
      {LISTS.filter(list => doses[list].length > 0).map(list => (
        <Section key={list} title={t(`today.${list}`)}>
          <DoseList doses={doses[list]} today={today} />
        </Section>
      ))}
    </Column>
  );
};

export default Agenda;
