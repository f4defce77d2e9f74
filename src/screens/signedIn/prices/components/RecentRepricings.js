import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecentRepricingsQuery } from '../../../../api/prices';
import { Badge, Card, ListRow, QueryView, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeRepricing } from '../describeRepricing';

const RecentRepricings = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useRecentRepricingsQuery();

  const rowOf = repricing => (
    <ListRow
      key={repricing.id}
      title={describeRepricing(repricing, t, format)}
      subtitle={`${format.recent(repricing.at)} · ${t('prices.count', { count: repricing.lineCount })}`}
      trailing={repricing.status === 'undone' && <Badge label={t('prices.undone')} />}
      onPress={() => navigation.navigate('Repricing', { id: repricing.id })}
    />
  );

  return (
    <Section title={t('prices.recent')}>
      <QueryView quiet query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Card divided>{items.map(rowOf)}</Card>
          ) : (
            <Card>
              <Text tone="muted">{t('prices.noRepricings')}</Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
};

export default RecentRepricings;
