import { correctableIn } from '@ambervial/domain/register/corrections';
import { entryCorrectionSchema } from '@ambervial/domain/schemas/register';
import { useTranslation } from 'react-i18next';
import { useCorrectEntryMutation } from '../../../../api/register';
import { Field, FormDialog, Text, Toggle } from '../../../../components';
import { usePrinter } from '../../../../hooks/usePrinter';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { usePaymentsBack } from '../usePaymentsBack';
import RefundNote from './RefundNote';

const CorrectionDialog = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const [correct] = useCorrectEntryMutation();
  const { followPayment } = usePrinter('receipt');
  const fields = correctableIn(entry);
  const form = useSchemaForm({
    schema: entryCorrectionSchema,
    defaultValues: {
      ...Object.fromEntries(fields.map(name => [name, entry.asCorrected[name] ?? ''])),
      reason: '',
    },
    onSubmit: async (_, { id, changes }) => {
      await correct({ ...changes, id, entryId: entry.id }).unwrap();
      followPayment({ id, payments });
      onClose();
    },
  });
  const inputs = {
    units: { kind: 'whole', label: t(`register.reallyLeft.${entry.kind}`) },
    idChecked: { as: Toggle },
  };
  const unitsBack = entry.asCorrected.units - Number.parseInt(form.watch('units'), 10);
  const payments = usePaymentsBack(entry, unitsBack);

  return (
    <FormDialog
      form={form}
      title={t('register.corrects', { number: entry.number })}
      submitLabel={t('register.addCorrection')}
      onClose={onClose}
    >
      <Text tone="muted">
        {t(fields.includes('units') ? 'register.correctionHint' : 'register.noteHint')}
      </Text>
      <Field name="reason" label={t('register.field.reason')} />
      {fields.map(name => [
        <Field
          key={name}
          name={name}
          label={t(`register.field.${name}`, { context: entry.kind })}
          {...inputs[name]}
        />,
        name === 'units' && <RefundNote key="refund" payments={payments} />,
      ])}
    </FormDialog>
  );
};

export default CorrectionDialog;
