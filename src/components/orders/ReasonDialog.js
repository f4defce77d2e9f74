import { reasonSchema } from '@ambervial/domain/schemas/orders';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Chips from '../controls/Chips';
import Text from '../display/Text';
import Field from '../form/Field';
import FormDialog from '../modals/FormDialog';

/** Asks staff for the reason that the customer will read. `texts` is the key of its title, message, reasons and submit label. */
const ReasonDialog = ({ texts, values, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const { title, message, reasons, submit } = t(texts, { ...values, returnObjects: true });
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onSubmit(reason).unwrap();
      onClose();
    },
  });
  const typed = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormDialog
      form={form}
      submitKind="danger"
      title={title}
      submitLabel={submit}
      onClose={onClose}
    >
      <Text>{message}</Text>
      <Chips
        label={t('orderQueue.commonReasons')}
        options={Object.values(reasons).map(reason => ({ value: reason, label: reason }))}
        value={typed}
        onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <Field
        name="reason"
        kind="long"
        label={t('orderQueue.reason')}
        hint={t('orderQueue.reasonHint')}
      />
    </FormDialog>
  );
};

export default ReasonDialog;
