import { tenantChangesSchema } from '@ambervial/domain/schemas/admin';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const SettingDialog = ({ title, onClose, ...field }) => {
  const { tenant } = useWorkspace();
  const [change] = useChangeTenantMutation();
  const form = useSchemaForm({
    schema: tenantChangesSchema,
    defaultValues: { [field.name]: String(tenant[field.name] ?? '') },
    onSubmit: (values, { changes }) => change(changes).unwrap().then(onClose),
  });

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <Field submits {...field} />
    </FormDialog>
  );
};

export default SettingDialog;
