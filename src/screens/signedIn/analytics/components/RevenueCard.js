import { growthOf } from '@ambervial/domain/finance/takings';
import { useTranslation } from 'react-i18next';
import { Badge, LineChart, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import FigureCard from './FigureCard';

const RevenueCard = ({ current, previous, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const growth = growthOf(current.revenue, previous.revenue);
  const amounts = {
    revenue: format.money(current.revenue),
    before: format.money(previous.revenue),
  };
  const periods = [current, previous];
  const hasSales = periods.some(({ days }) => days.some(day => Number(day.revenue) !== 0));

  // Both periods are drawn against the day's place in its period.
  const toSeries = period => ({
    label: format.period(period),
    points: period.days.map((day, x) => ({ x, y: Number(day.revenue) })),
  });
  const describePoint = ({ x }) =>
    periods
      .map(({ days }) => `${format.dayMonth(days[x].date)} ${format.money(days[x].revenue)}`)
      .join(' · ');

  return (
    <FigureCard name="revenue" onOpen={onOpen}>
      <Row wrap>
        <Text variant="figure">{amounts.revenue}</Text>
        {growth !== null && (
          <Badge
            tone={growth < 0 ? 'caution' : 'good'}
            label={t(growth < 0 ? 'analytics.revenue.down' : 'analytics.revenue.up', {
              share: format.percent(Math.abs(growth), 1),
            })}
          />
        )}
        <Text tone="muted">{t('analytics.revenue.before', amounts)}</Text>
      </Row>
      {hasSales ? (
        <LineChart
          fromZero
          series={periods.map(toSeries)}
          xTicks={current.days.map((day, x) => x)}
          formatX={x => format.dayMonth(current.days[x].date)}
          formatY={format.number}
          describePoint={describePoint}
          summary={t('analytics.revenue.summary', amounts)}
        />
      ) : (
        <Text>{t('reports.noSales')}</Text>
      )}
    </FigureCard>
  );
};

export default RevenueCard;
