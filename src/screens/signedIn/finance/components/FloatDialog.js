import { openingFloatSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useSetOpeningFloatMutation } from '../../../../api/finance';
import { Field, FormDialog, MoneyInput } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const FloatDialog = ({ till, onClose }) => {
  const { t } = useTranslation();
  const [setFloat] = useSetOpeningFloatMutation();
  const form = useSchemaForm({
    schema: openingFloatSchema,
    defaultValues: till,
    onSubmit: values => setFloat(values).unwrap().then(onClose),
  });

  return (
    <FormDialog form={form} title={t('finance.setFloat')} onClose={onClose}>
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
