import { summaryPeriod } from '@ambervial/domain/health/summaryPeriod';
import { summaryQuerySchema } from '@ambervial/domain/schemas/health';
import { daysBetween, lastDays } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { useShareFileMutation } from '../../../../api/files';
import { Chips, DateInput, Field, FormDialog, Panes, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useReadings } from '../../readings/useReadings';

const PERIOD_DAYS = [30, 90, 180, 365];

const SummaryDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { today } = useReadings();
  const [share] = useShareFileMutation();
  const form = useSchemaForm({
    schema: summaryQuerySchema,
    defaultValues: summaryPeriod({}, today),
    onSubmit: async ({ from, to }) => {
      await share({
        url: '/me/health-summary',
        params: { from, to, format: 'pdf' },
        name: t('summary.fileName', { date: to }),
      }).unwrap();
      onClose();
    },
  });
  const { from, to } = form.watch();

  return (
    <FormDialog
      form={form}
      title={t('health.share.title')}
      submitLabel={t('health.share.submit')}
      onClose={onClose}
    >
      <Text>{t('health.share.about')}</Text>
      <Chips
        label={t('health.period')}
        options={PERIOD_DAYS.map(count => ({ value: count, label: t('health.days', { count }) }))}
        value={to === today && daysBetween(from, to) + 1}
        onChange={count => form.reset(lastDays(count, today))}
      />
      <Panes compact>
        <Field as={DateInput} name="from" label={t('health.share.from')} />
        <Field as={DateInput} name="to" label={t('health.share.to')} />
      </Panes>
    </FormDialog>
  );
};

export default SummaryDialog;
