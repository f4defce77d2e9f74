import { useTranslation } from 'react-i18next';
import { Badge, Column, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SaleRow = ({ sale, branchName, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isWhollyRefunded = Number(sale.refunded) === Number(sale.total);

  return (
    <ListRow
      {...row}
      title={t('sales.receipt.title', { receiptNo: sale.receiptNo })}
      subtitle={[format.recent(sale.at), t(`terms.method.${sale.method}`), branchName]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column gap={1} align="flex-end">
          <Text bold>{format.money(sale.total)}</Text>
          {sale.refunded !== null && (
            <Badge
              tone="caution"
              label={t(isWhollyRefunded ? 'pos.history.refunded' : 'pos.history.partRefunded')}
            />
          )}
        </Column>
      }
    >
      <Text variant="secondary" numberOfLines={1}>
        {sale.itemNames.join(', ')}
      </Text>
    </ListRow>
  );
};

export default SaleRow;
