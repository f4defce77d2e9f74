import { paymentCancellationSchema } from '@ambervial/domain/schemas/balances';
import { useTranslation } from 'react-i18next';
import { Field, FormDialog, Text, Toggle } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** Asks why a document is undone, and with `asksDrawer` whether its cash comes back. */
const CancelDialog = ({ title, message, asksDrawer, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: paymentCancellationSchema,
    defaultValues: { reason: '', toDrawer: false },
    onSubmit: values => onSubmit(values).unwrap().then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={title}
      submitKind="danger"
      submitLabel={title}
      cancelLabel={t('common.notNow')}
      onClose={onClose}
    >
      <Text>{message}</Text>
      <Field autoFocus submits name="reason" label={t('balances.reason')} />
      {asksDrawer && <Field as={Toggle} name="toDrawer" label={t('balances.toDrawer')} />}
    </FormDialog>
  );
};

export default CancelDialog;
