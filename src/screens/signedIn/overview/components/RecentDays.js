import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, radii } from '../../../../styles/theme';

const CHART_HEIGHT = 148;

const RecentDays = ({ days }) => {
  const { t } = useTranslation();
  const { money, dayMonth } = useFormat();
  const best = days.reduce((one, other) => (Number(other.sold) > Number(one.sold) ? other : one));
  const heightOf = sold => (sold > 0 ? (sold / best.sold) * CHART_HEIGHT : 0);
  const inWords = days.map(({ date, sold }) => `${dayMonth(date)} ${money(sold)}`).join('; ');

  return (
    <Section title={t('overview.lastDays', { days: days.length })}>
      <Card gap={2}>
        <Row
          accessible
          role="img"
          aria-label={inWords}
          gap={1.5}
          align="flex-end"
          style={styles.chart}
        >
          {days.map(({ date, sold }, index) => (
            <View
              key={date}
              style={[
                styles.bar,
                index === days.length - 1 && styles.today,
                { height: heightOf(sold) },
              ]}
            />
          ))}
        </Row>
        <Row justify="space-between" align="flex-start">
          <Text variant="secondary">{dayMonth(days[0].date)}</Text>
          <Text variant="secondary">{t('common.section.Today')}</Text>
        </Row>
        <Text variant="secondary" tone="plain">
          {best.sold > 0
            ? t('overview.bestDay', { amount: money(best.sold), date: dayMonth(best.date) })
            : t('overview.noSales')}
        </Text>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
    backgroundColor: colors.brandHighlight,
  },
  today: { backgroundColor: colors.chart[0] },
});

export default RecentDays;
