import { supplierSchema } from '@ambervial/domain/schemas/suppliers';
import { useTranslation } from 'react-i18next';
import { useAddSupplierMutation, useChangeSupplierMutation } from '../../../../api/suppliers';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const SupplierDialog = ({ supplier, onSaved, onClose }) => {
  const { t } = useTranslation();
  const [add] = useAddSupplierMutation();
  const [change] = useChangeSupplierMutation();
  const form = useSchemaForm({
    schema: supplierSchema,
    defaultValues: supplier ?? { name: '', contact: '', terms: '' },
    onSubmit: async (values, { id, changes }) => {
      const saving = supplier ? change({ ...changes, id }) : add({ ...values, id });
      onSaved(await saving.unwrap());
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      onClose={onClose}
    >
      <Field name="name" label={t('suppliers.name')} />
      <Field
        name="contact"
        kind="long"
        label={t('suppliers.contact')}
        hint={t('suppliers.contactHint')}
      />
      <Field name="terms" label={t('suppliers.terms')} hint={t('suppliers.termsHint')} />
    </FormDialog>
  );
};

export default SupplierDialog;
