import { useTranslation } from 'react-i18next';
import { Column, ListRow, Text, ToolButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DueBadge from '../../balances/components/DueBadge';
import { invoiceTitle } from '../invoiceTitle';

const InvoiceRow = ({ invoice, namesSupplier, onPress, onPay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches } = useWorkspace();
  const { isPhone } = useLayout();
  const name = invoiceTitle(invoice, t);

  const figures = (
    <Column gap={1} align={isPhone ? 'flex-start' : 'flex-end'}>
      <Text bold>{format.money(invoice.openAmount)}</Text>
      <DueBadge dueDate={invoice.dueDate} />
    </Column>
  );

  return (
    <ListRow
      title={namesSupplier ? invoice.supplierName : name}
      subtitle={[
        namesSupplier && name,
        t('suppliers.dueOn', { date: format.date(invoice.dueDate) }),
        Number(invoice.openAmount) < Number(invoice.total) &&
          t('suppliers.partOf', { amount: format.money(invoice.total) }),
        branches.length > 1 && branches.find(({ id }) => id === invoice.branchId)?.name,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={!isPhone && figures}
      action={
        onPay && (
          <ToolButton
            icon="cash"
            label={t('suppliers.pay')}
            aria-label={t('suppliers.payTitle', { name })}
            onPress={onPay}
          />
        )
      }
      onPress={onPress}
    >
      {isPhone && figures}
    </ListRow>
  );
};

export default InvoiceRow;
