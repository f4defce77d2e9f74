import { timeTaken } from '@ambervial/domain/medicines/doses';
import { isoOf } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { doseDetailsSchema, SKIP_REASONS } from '@ambervial/domain/schemas/medicines';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, DateInput, Field, FormDialog } from '../../../../components';
import AmountInput from '../../../../components/regimens/AmountInput';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** Asks how much of a dose was taken and when, or why a scheduled one was skipped. */
const DoseDialog = ({ dose, onSave, onClose }) => {
  const { t } = useTranslation();
  const statuses = useOptions('medicines.status', ['taken', 'skipped']);
  const reasons = useOptions('medicines.skipReason', SKIP_REASONS);
  const form = useSchemaForm({
    schema: doseDetailsSchema(Date.now),
    defaultValues: {
      status: dose.status ?? 'taken',
      unit: dose.unit,
      units: dose.units,
      takenAt: [timeTaken(dose) ?? dose.scheduledAt, isoOf(Date.now())].sort()[0],
      skipReason: dose.skipReason ?? null,
    },
    onSubmit: details => onSave(details).then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(dose)} onClose={onClose}>
      {dose.planned && (
        <Field
          as={ChoiceInput}
          name="status"
          label={t('medicines.details.status')}
          options={statuses}
        />
      )}
      {form.watch('status') === 'taken' ? (
        <>
          <Field as={AmountInput} name="units" label={t('medicines.details.units')} />
          <Field as={DateInput} mode="datetime" name="takenAt" label={t('medicines.takenAt')} />
        </>
      ) : (
        <Field
          key="reason"
          as={ChoiceInput}
          name="skipReason"
          label={t('medicines.details.reason')}
          options={[{ value: null, label: t('medicines.details.noReason') }, ...reasons]}
        />
      )}
    </FormDialog>
  );
};

export default DoseDialog;
