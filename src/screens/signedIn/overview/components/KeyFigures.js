import { growthOf, shareOf } from '@ambervial/domain/finance/takings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { colors, radii, space } from '../../../../styles/theme';

const TILE_WIDTH = 228;
// A longer amount would not fit a tile at the size of a key figure.
const LONGEST_LARGE_FIGURE = 10;

const KeyFigures = ({ figures: { sold, soldWeekAgo, month, receivable, payable } }) => {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { scaled } = useLayout();
  const openSection = useOpenSection();
  const growth = growthOf(sold, soldWeekAgo);
  const margin = shareOf(month.margin, month.revenue);
  const trend =
    growth === null ? 'none' : ['down', 'level', 'up'][Math.sign(Math.round(growth * 100)) + 1];
  const debt = ({ amount, overdue }) => ({
    value: money(amount),
    note:
      overdue > 0 ? t('overview.overdue', { amount: money(overdue) }) : t('overview.noneOverdue'),
  });

  const tiles = Object.entries({
    sold: {
      value: money(sold),
      note: t(`overview.trend.${trend}`, { share: percent(Math.abs(growth)) }),
      opens: ['Finance', { tab: 'takings' }],
    },
    margin: {
      value: margin === null ? '–' : percent(margin),
      note: t('overview.marginOn', { margin: money(month.margin), revenue: money(month.revenue) }),
      opens: ['Reports'],
    },
    receivable: {
      ...debt(receivable),
      opens: ['Finance', { tab: receivable.amount > 0 ? 'owed' : 'till' }],
    },
    payable: { ...debt(payable), opens: ['Suppliers', { tab: 'toPay' }] },
  });
  const fitsLarge = tiles.every(([, { value }]) => value.length <= LONGEST_LARGE_FIGURE);

  const drawTile = ([name, { value, note, opens }]) => (
    <Touchable
      key={name}
      onPress={() => openSection(...opens)}
      style={[styles.elastic, styles.tile, { flexBasis: scaled(TILE_WIDTH) }]}
    >
      <Text variant="secondary">{t(`overview.figure.${name}`)}</Text>
      <Text variant={fitsLarge ? 'figure' : 'title'}>{value}</Text>
      <Text variant="secondary">{note}</Text>
    </Touchable>
  );
  // They wrap in pairs, so that no width leaves three above one.
  const drawPair = pair => (
    <Row
      wrap
      align="stretch"
      style={[styles.elastic, { flexBasis: scaled(2 * TILE_WIDTH) + space(3) }]}
    >
      {pair.map(drawTile)}
    </Row>
  );

  return (
    <Row wrap align="stretch">
      {drawPair(tiles.slice(0, 2))}
      {drawPair(tiles.slice(2))}
    </Row>
  );
};

const styles = StyleSheet.create({
  elastic: { flexGrow: 1, flexShrink: 1, alignContent: 'stretch' },
  tile: {
    paddingHorizontal: space(4),
    paddingVertical: space(3.5),
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});

export default KeyFigures;
