import { earlierDoseSchema } from '@ambervial/domain/schemas/medicines';
import { useTranslation } from 'react-i18next';
import { DateInput, Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const EarlierDoseDialog = ({ onLog, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: earlierDoseSchema(Date.now),
    defaultValues: { scheduledAt: null },
    onSubmit: ({ scheduledAt }) => onLog(scheduledAt).then(onClose),
  });

  return (
    <FormDialog form={form} title={t('medicines.logEarlier')} onClose={onClose}>
      <Field as={DateInput} mode="datetime" name="scheduledAt" label={t('medicines.takenAt')} />
    </FormDialog>
  );
};

export default EarlierDoseDialog;
