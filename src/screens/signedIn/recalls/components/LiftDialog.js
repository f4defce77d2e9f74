import { liftSchema } from '@ambervial/domain/schemas/recalls';
import { useTranslation } from 'react-i18next';
import { useLiftRecallMutation } from '../../../../api/recalls';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const LiftDialog = ({ recall: { id, batchNo }, onClose }) => {
  const { t } = useTranslation();
  const [lift] = useLiftRecallMutation();
  const form = useSchemaForm({
    schema: liftSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => lift({ id, reason }).unwrap().then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t('recalls.lift.title', { batchNo })}
      submitLabel={t('recalls.lift.confirm')}
      onClose={onClose}
    >
      <Text>{t('recalls.lift.warning')}</Text>
      <Field name="reason" label={t('inventory.reason')} hint={t('recalls.lift.reasonHint')} />
    </FormDialog>
  );
};

export default LiftDialog;
