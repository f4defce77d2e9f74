import { overrideFormSchema } from '@ambervial/domain/schemas/safety';
import { useTranslation } from 'react-i18next';
import { Chips, Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import AlertBanner from './AlertBanner';

const OverrideDialog = ({ checks, alert, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: overrideFormSchema,
    defaultValues: { reason: alert.reason ?? '' },
    onSubmit: async ({ reason }) => {
      await checks.giveReason(alert, reason);
      onClose();
    },
  });
  const usual = Object.values(t(`checks.reasons.${alert.kind}`, { returnObjects: true }));
  const reasons = [...new Set([alert.lastReason, ...usual])].filter(Boolean);

  return (
    <FormDialog
      form={form}
      title={t('checks.giveReason')}
      submitLabel={t('checks.useReason')}
      onClose={onClose}
    >
      <Text bold>{alert.name}</Text>
      <AlertBanner alert={{ ...alert, reason: undefined }} />
      <Chips
        label={t('orderQueue.commonReasons')}
        options={reasons.map(reason => ({ value: reason, label: reason }))}
        value={form.watch('reason')}
        onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <Field name="reason" kind="long" label={t('checks.reason')} hint={t('checks.reasonHint')} />
    </FormDialog>
  );
};

export default OverrideDialog;
