import { reasonSchema } from '@ambervial/domain/schemas/deliveryForm';
import { useTranslation } from 'react-i18next';
import { useCorrectDeliveryMutation } from '../../../../api/deliveries';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const CancelDeliveryDialog = ({ delivery: { id: deliveryId, number, version }, onClose }) => {
  const { t } = useTranslation();
  const [correct] = useCorrectDeliveryMutation();
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }, { id }) => {
      await correct({ id, deliveryId, version, reason, lines: [] }).unwrap();
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('deliveries.cancel.title', { number })}
      submitKind="danger"
      submitLabel={t('deliveries.cancel.submit')}
      cancelLabel={t('common.notNow')}
      onClose={onClose}
    >
      <Text>{t('deliveries.cancel.message')}</Text>
      <Field autoFocus submits name="reason" label={t('deliveries.correction.reason')} />
    </FormDialog>
  );
};

export default CancelDeliveryDialog;
