import { RECEIPT_DETAILS } from '@ambervial/domain/printing/receiptDetails';
import { tenantChangesSchema } from '@ambervial/domain/schemas/admin';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { withPastReceipts } from '../pastReceipts';
import PastReceiptsField from './PastReceiptsField';

const SettingDialog = ({ title, onClose, ...field }) => {
  const { tenant } = useWorkspace();
  const [change] = useChangeTenantMutation();
  const form = useSchemaForm({
    schema: tenantChangesSchema,
    defaultValues: { [field.name]: String(tenant[field.name] ?? ''), onReceiptsSince: null },
    onSubmit: (values, { changes }) =>
      change(withPastReceipts(changes, values, [field.name]))
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <Field submits {...field} />
      {RECEIPT_DETAILS.tenant.includes(field.name) && <PastReceiptsField />}
    </FormDialog>
  );
};

export default SettingDialog;
