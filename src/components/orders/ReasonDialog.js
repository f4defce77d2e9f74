import { reasonSchema } from '@ambervial/domain/schemas/orders';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Chips from '../controls/Chips';
import Text from '../display/Text';
import Field from '../form/Field';
import FormDialog from '../modals/FormDialog';

/** Asks staff for a reason. `texts` is the key of its words. Unless they have a `hint`, it says that the customer will read it. */
const ReasonDialog = ({ texts, values, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const { title, message, reasons, submit, keep, hint } = t(texts, {
    ...values,
    returnObjects: true,
  });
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
      cancelLabel={keep}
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
        hint={hint ?? t('orderQueue.reasonHint')}
      />
    </FormDialog>
  );
};

export default ReasonDialog;
