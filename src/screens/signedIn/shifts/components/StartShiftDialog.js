import { shiftFormSchema } from '@ambervial/domain/schemas/shifts';
import { useTranslation } from 'react-i18next';
import { useStartShiftMutation } from '../../../../api/shifts';
import { Field, FormDialog, MoneyInput } from '../../../../components';
import { useDrawerToCount } from '../../../../hooks/useCashDrawer';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import FloatSourceField from './FloatSourceField';

const StartShiftDialog = ({ onScan, onClose }) => {
  const { t } = useTranslation();
  const [start] = useStartShiftMutation();
  const branchId = useWorkspace().branch.id;
  useDrawerToCount({ branchId });
  const form = useSchemaForm({
    schema: shiftFormSchema,
    defaultValues: { branchId, openingFloat: '' },
    onSubmit: shift => start(shift).unwrap().then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t('shifts.start.title')}
      submitLabel={t('shifts.start.submit')}
      onClose={onClose}
    >
      <Field
        submits
        autoFocus
        as={MoneyInput}
        name="openingFloat"
        label={t('finance.step.openingFloat')}
        hint={t('shifts.start.hint')}
        onScan={onScan}
      />
      <FloatSourceField />
    </FormDialog>
  );
};

export default StartShiftDialog;
