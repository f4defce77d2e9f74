import { dailyUseOf } from '@ambervial/domain/procurement/suggestion';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SuggestionRow = ({ suggestion, daysOfCover }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const perDay = dailyUseOf(suggestion);
  const figures = {
    ...suggestion,
    daysOfCover,
    perDay: format.number(perDay),
    needed: format.number(perDay * daysOfCover, 1),
  };
  const reasons = [
    suggestion.sold > 0 &&
      t('procurement.reason.use', { ...figures, count: suggestion.inStockDays }),
    t('procurement.reason.stock', figures),
    suggestion.orderMultiple > 1 && t('procurement.reason.multiple', figures),
  ];

  return (
    <ListRow
      title={productLabel(suggestion)}
      subtitle={suggestion.supplierName ?? t('procurement.noSupplier')}
      trailing={<Text variant="heading">{t('procurement.orderQty', suggestion)}</Text>}
    >
      <Text variant="secondary" tone="plain">
        {reasons.filter(Boolean).join(' ')}
      </Text>
      {suggestion.waiting > 0 && (
        <Badge tone="caution" label={t('procurement.waiting', { count: suggestion.waiting })} />
      )}
    </ListRow>
  );
};

export default SuggestionRow;
