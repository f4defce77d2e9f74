import { completePeriod } from '@ambervial/domain/finance/periods';
import { periodSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import DateInput from '../form/DateInput';
import Field from '../form/Field';
import FormDialog from '../modals/FormDialog';

const DatesDialog = ({ period, onPick, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm({
    schema: periodSchema,
    defaultValues: period ?? { from: today, to: today },
    onSubmit: dates => {
      onPick(completePeriod(dates));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('reports.periods.dates')}
      submitLabel={t('reports.show')}
      onClose={onClose}
    >
      <Field as={DateInput} name="from" label={t('reports.from')} />
      <Field as={DateInput} name="to" label={t('reports.to')} />
    </FormDialog>
  );
};

export default DatesDialog;
