import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, Card, Column, EmptyState, Section, Skeleton } from '../../../../components';
import DoseList from '../../medicines/components/DoseList';
import ActionCard from './ActionCard';
import TakeAllButton from './TakeAllButton';

const DOUBLE_TAP_MS = 400;

/** What needs attention, then the rest of the day's doses. */
const Agenda = ({ cards, isLoading, isCalm, unlogged, later, logged, onLogReading }) => {
  const { t } = useTranslation();
  // A logged dose makes way for the next, which the second half of a double tap must not take: a cover catches it.
  const [settledCount] = useDebounce(logged.length, DOUBLE_TAP_MS);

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
            action={<Button icon="add" label={t('today.logReading')} onPress={onLogReading} />}
          />
        </Card>
      )}
      {later.length > 0 && (
        <Section title={t('today.later')}>
          <DoseList doses={later} />
        </Section>
      )}
      {logged.length > 0 && (
        <Section title={t('today.logged')}>
          <DoseList doses={logged} />
        </Section>
      )}
      {settledCount !== logged.length && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
};

export default Agenda;
