import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazySupplierQuery, useOpenInvoicesInfiniteQuery } from '../../../../api/suppliers';
import { EmptyState, PagedList } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import BalanceStats from '../../balances/components/BalanceStats';
import InvoiceRow from './InvoiceRow';
import PayDialog from './PayDialog';

/** What is still to pay, by due date: to one supplier, or without `supplierId` to all. */
const OpenInvoices = ({ supplierId }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const navigation = useNavigation();
  const invoices = useOpenInvoicesInfiniteQuery({ supplierId });
  const totals = invoices.data?.pages[0].totals;
  const [readSupplier] = useLazySupplierQuery();
  const [paying, setPaying] = useState();

  const pay = async invoice =>
    setPaying({ invoice, supplier: await readSupplier(invoice.supplierId).unwrap() });

  return (
    <>
      <PagedList
        query={invoices}
        ListHeaderComponent={totals && <BalanceStats of={totals} padding={4} />}
        empty={
          <EmptyState
            icon="check-circle"
            title={t('suppliers.nothingToPay')}
            message={t('suppliers.nothingToPayHint')}
          />
        }
        renderItem={invoice => (
          <InvoiceRow
            invoice={invoice}
            namesSupplier={!supplierId}
            onPress={() => navigation.navigate('Delivery', { id: invoice.id })}
            onPay={can('write', 'finance') && (() => pay(invoice))}
          />
        )}
      />
      {paying && <PayDialog {...paying} onClose={() => setPaying(undefined)} />}
    </>
  );
};

export default OpenInvoices;
