import {
  dailyUseOf,
  FEWEST_USE_DAYS,
  unitsAboveLevel,
} from '@ambervial/domain/procurement/suggestion';
import { describeQuantity, sellableOf } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import LineHeading from '../../products/components/LineHeading';

const SuggestionRow = ({ suggestion, daysOfCover }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const perDay = dailyUseOf(suggestion);
  const figures = {
    ...suggestion,
    daysOfCover,
    fewestDays: FEWEST_USE_DAYS,
    sold: describeQuantity({ qty: suggestion.sold, looseQty: suggestion.soldLoose }, t),
    sellable: describeQuantity(sellableOf(suggestion), t),
    // After a count of loose units, a bare rate would read as units too.
    perDay:
      suggestion.soldLoose > 0
        ? t('procurement.reason.packs', { count: perDay, rate: format.number(perDay) })
        : format.number(perDay),
    needed: format.number(perDay * daysOfCover, 1),
  };
  const use = suggestion.inStockDays < FEWEST_USE_DAYS ? 'shortUse' : 'use';
  const reasons = [
    perDay > 0 && t(`procurement.reason.${use}`, { ...figures, count: suggestion.inStockDays }),
    unitsAboveLevel(suggestion) > perDay * daysOfCover && t('procurement.reason.level', figures),
    t('procurement.reason.stock', figures),
    suggestion.orderMultiple > 1 && t('procurement.reason.multiple', figures),
  ];

  return (
    <Column accessible gap={1} padding={4}>
      <LineHeading line={suggestion} note={suggestion.supplierName ?? t('procurement.noSupplier')}>
        <Text variant="heading">{t('procurement.orderQty', suggestion)}</Text>
      </LineHeading>
      <Text variant="secondary" tone="plain">
        {reasons.filter(Boolean).join(' ')}
      </Text>
      {(suggestion.owedUnits > 0 || suggestion.waiting > 0) && (
        <Row wrap gap={2}>
          {suggestion.owedUnits > 0 && (
            <Badge tone="caution" label={t('owings.suggested', { count: suggestion.owedUnits })} />
          )}
          {suggestion.waiting > 0 && (
            <Badge tone="caution" label={t('procurement.waiting', { count: suggestion.waiting })} />
          )}
        </Row>
      )}
    </Column>
  );
};

export default SuggestionRow;
