import { openingFloatSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useSetOpeningFloatMutation } from '../../../../api/finance';
import { DateInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useDrawerToCount } from '../../../../hooks/useCashDrawer';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const FloatDialog = ({ till: { branchId, date, firstDate, openingFloat }, onClose }) => {
  const { t } = useTranslation();
  const [setFloat] = useSetOpeningFloatMutation();
  const hasEarlierDays = firstDate < date;
  useDrawerToCount({ branchId });
  const form = useSchemaForm({
    schema: openingFloatSchema,
    defaultValues: { branchId, openingFloat, date: hasEarlierDays ? date : null },
    onSubmit: values => setFloat(values).unwrap().then(onClose),
  });

  return (
    <FormDialog form={form} title={t('finance.setFloat')} onClose={onClose}>
      {hasEarlierDays && (
        <Field
          as={DateInput}
          name="date"
          label={t('finance.floatFrom')}
          hint={t('finance.floatFromHint')}
        />
      )}
      <Field
        submits
        autoFocus
        as={MoneyInput}
        name="openingFloat"
        label={t('finance.step.openingFloat')}
        hint={t('finance.floatHint')}
      />
    </FormDialog>
  );
};

export default FloatDialog;
