import { useTranslation } from 'react-i18next';
import { useOrderFillsInfiniteQuery } from '../../../api/reports';
import { Badge, EmptyState, ListRow, PagedList, Screen } from '../../../components';
import { describeFill } from '../../../components/orders/describeFill';
import { useFormat } from '../../../hooks/useFormat';

const OrderFillsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const renderLine = line => (
    <ListRow
      title={line.name}
      subtitle={t('analytics.fillRate.order', {
        number: line.number,
        date: format.date(line.submittedAt),
      })}
      trailing={<Badge tone={line.short > 0 ? 'caution' : 'good'} label={describeFill(line, t)} />}
    />
  );

  return (
    <Screen fixed narrow title={t('analytics.fillRate.title')} subtitle={format.period(params)}>
      <PagedList
        query={useOrderFillsInfiniteQuery(params)}
        empty={<EmptyState title={t('analytics.fillRate.none')} />}
        renderItem={renderLine}
      />
    </Screen>
  );
};

export default OrderFillsScreen;
