import { useTranslation } from 'react-i18next';
import { Badge, Column, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SaleRow = ({ sale, branchName, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const methods = sale.methods.map(method => t(`terms.method.${method}`)).join(' + ');

  return (
    <ListRow
      {...row}
      title={t('sales.receipt.title', { receiptNo: sale.receiptNo })}
      subtitle={[format.recentOn(sale.businessDate, sale.time), methods, branchName]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column gap={1} align="flex-end">
          <Text bold>{format.money(sale.total)}</Text>
          {sale.refunded !== null && (
            <Badge
              tone="caution"
              label={t(sale.allReturned ? 'pos.history.refunded' : 'pos.history.partRefunded')}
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
