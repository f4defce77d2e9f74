import { dueDateOf } from '@ambervial/domain/procurement/planDelivery';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSupplierQuery } from '../../../../api/suppliers';
import { DateInput, Field, Panes } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import SupplierInput from '../../suppliers/components/SupplierInput';

/** Dates that are left empty show what they will be taken as. */
const InvoiceFields = ({ hasSupplier }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [supplierId, invoiceDate] = useWatch({ name: ['supplierId', 'invoiceDate'] });
  const { currentData: supplier = {} } = useSupplierQuery(supplierId, { skip: !supplierId });

  return (
    <Panes gap={4} weights={[hasSupplier ? 1 : 2, 2]}>
      <Panes compact>
        {!hasSupplier && (
          <Field as={SupplierInput} name="supplierId" label={t('procurement.supplier')} />
        )}
        <Field
          name="invoiceNo"
          kind="code"
          autoCapitalize="characters"
          label={t('deliveries.field.invoiceNo')}
        />
      </Panes>
      <Panes compact>
        <Field
          as={DateInput}
          name="invoiceDate"
          label={t('deliveries.field.invoiceDate')}
          placeholder={format.date(today)}
        />
        <Field
          clearable
          as={DateInput}
          name="dueDate"
          label={t('deliveries.field.dueDate')}
          placeholder={format.date(dueDateOf(invoiceDate ?? today, supplier))}
        />
      </Panes>
    </Panes>
  );
};

export default InvoiceFields;
