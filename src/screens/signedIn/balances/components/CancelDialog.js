import { paymentCancellationSchema } from '@ambervial/domain/schemas/balances';
import { useTranslation } from 'react-i18next';
import { Field, FormDialog, Text, Toggle } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { onceSaved } from '../../../../utils/onceSaved';

/** Asks why a document is undone, and with `asksDrawer` whether its cash moves back. Further fields need a `schema`. */
const CancelDialog = ({
  title,
  message,
  asksDrawer,
  drawerLabel,
  schema = paymentCancellationSchema,
  defaultValues,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '', toDrawer: false, ...defaultValues },
    onSubmit: async values => {
      await onceSaved(onSubmit(values), () => openDrawer({ fromDrawer: Boolean(values.toDrawer) }));
      onClose();
    },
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
      {asksDrawer && (
        <Field as={Toggle} name="toDrawer" label={drawerLabel ?? t('balances.toDrawer')} />
      )}
      {children}
    </FormDialog>
  );
};

export default CancelDialog;
