import { collectorSchema } from '@ambervial/domain/schemas/sales';
import { useTranslation } from 'react-i18next';
import { Chips, Field, FormDialog, Text, Toggle } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** Asks what the register needs to know when a controlled drug is handed over. */
const CollectorDialog = ({ patientName, collector, onNoted, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: collectorSchema,
    defaultValues: { collectedBy: '', idChecked: false, ...collector },
    onSubmit: values => onNoted(values),
  });

  return (
    <FormDialog
      form={form}
      title={t('register.whoCollects')}
      submitLabel={t('register.toPayment')}
      onClose={onClose}
    >
      <Text tone="muted">{t('register.whoCollectsHint')}</Text>
      {patientName && (
        <Chips
          label={t('register.whoCollects')}
          options={[{ value: patientName, label: t('register.thePatient', { name: patientName }) }]}
          value={form.watch('collectedBy')}
          onChange={name => form.setValue('collectedBy', name, { shouldValidate: true })}
        />
      )}
      <Field name="collectedBy" label={t('register.field.collectedBy')} />
      <Field
        name="idChecked"
        as={Toggle}
        label={t('register.field.idChecked')}
        hint={t('register.idHint')}
      />
    </FormDialog>
  );
};

export default CollectorDialog;
