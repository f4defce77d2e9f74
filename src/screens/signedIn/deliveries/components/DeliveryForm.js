import { useTranslation } from 'react-i18next';
import { Button, FormScreen } from '../../../../components';
import { useDeliveryRows } from '../useDeliveryRows';
import { useExtras } from '../useExtras';
import { usePackScan } from '../usePackScan';
import ExtrasFields from './ExtrasFields';
import FormRows from './FormRows';
import FormTotal from './FormTotal';
import InvoiceFields from './InvoiceFields';
import RowSources from './RowSources';

/** The one form for booking a delivery and for correcting it. Children stand at its top. */
const DeliveryForm = ({ form, order, branchId, hasSupplier, children, ...screen }) => {
  const { t } = useTranslation();
  const rows = useDeliveryRows(form, { order, branchId });
  const scan = usePackScan({ order, branchId, onPack: rows.add });
  const extras = useExtras(form, rows.fields);

  return (
    <FormScreen
      {...screen}
      narrow={false}
      form={form}
      summary={<FormTotal control={form.control} order={order} />}
    >
      {children}
      <InvoiceFields hasSupplier={hasSupplier} />
      <ExtrasFields extras={extras} />
      <RowSources
        rows={rows}
        hint={t(order ? 'deliveries.orderHint' : 'deliveries.scanHint')}
        onScan={scan}
      />
      <FormRows rows={rows} order={order} showsExtras={extras.areShown} onScan={scan} />
      {rows.hasMore && (
        <Button kind="link" label={t('deliveries.showAwaited')} onPress={rows.showMore} />
      )}
    </FormScreen>
  );
};

export default DeliveryForm;
