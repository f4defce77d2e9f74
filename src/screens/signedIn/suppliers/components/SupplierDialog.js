import { supplierSchema } from '@ambervial/domain/schemas/suppliers';
import { useTranslation } from 'react-i18next';
import { useAddSupplierMutation, useChangeSupplierMutation } from '../../../../api/suppliers';
import { findSupplierTwins } from '../../../../api/twins';
import { Field, FormDialog, Panes } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import TwinDialog from '../../twins/components/TwinDialog';
import { useTwinCheck } from '../../twins/useTwinCheck';
import { contactOf } from '../contactOf';

const BLANK = {
  name: '',
  phone: '',
  email: '',
  contact: '',
  address: '',
  daysToPay: '',
  terms: '',
};

/** `onChosen` gets the supplier that was saved, or the twin that was picked in its place. */
const SupplierDialog = ({ supplier, onChosen, onClose }) => {
  const { t } = useTranslation();
  const [add] = useAddSupplierMutation();
  const [change] = useChangeSupplierMutation();
  const { maySave, question } = useTwinCheck(findSupplierTwins, ['name']);
  const closeWith = chosen => {
    onChosen(chosen);
    onClose();
  };
  const form = useSchemaForm({
    schema: supplierSchema,
    defaultValues: supplier ?? BLANK,
    onSubmit: async (values, { id, changes }) => {
      if (!(await maySave(values, { id, changes }))) {
        return;
      }
      const saving = supplier ? change({ ...changes, id }) : add({ ...values, id });
      closeWith(await saving.unwrap());
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      onClose={onClose}
    >
      <Field name="name" label={t('suppliers.name')} />
      <Panes compact>
        <Field name="phone" kind="phone" label={t('suppliers.phone')} />
        <Field name="email" kind="email" label={t('suppliers.email')} />
      </Panes>
      <Field
        name="contact"
        kind="long"
        label={t('suppliers.contact')}
        hint={t('suppliers.contactHint')}
      />
      <Field name="address" label={t('suppliers.address')} />
      <Field
        name="daysToPay"
        kind="whole"
        label={t('suppliers.daysToPay')}
        hint={t('suppliers.daysToPayHint')}
      />
      <Field name="terms" label={t('suppliers.terms')} hint={t('suppliers.termsHint')} />
      {question && (
        <TwinDialog
          {...question}
          form={form}
          rowOf={twin => ({
            title: twin.name,
            subtitle: twin.archived ? t('suppliers.archived') : contactOf(twin),
          })}
          onOpen={closeWith}
        />
      )}
    </FormDialog>
  );
};

export default SupplierDialog;
