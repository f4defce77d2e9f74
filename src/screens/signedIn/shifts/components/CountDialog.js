import { shiftCountSchema } from '@ambervial/domain/schemas/shifts';
import { useTranslation } from 'react-i18next';
import { useCountShiftMutation } from '../../../../api/shifts';
import { Field, FormDialog, MoneyInput, Text } from '../../../../components';
import { useDrawerToCount } from '../../../../hooks/useCashDrawer';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** `flowCount` is the shift's as the counting began. `onCashMoved` begins it again. */
const CountDialog = ({ shift, flowCount, onCashMoved, onClose }) => {
  const { t } = useTranslation();
  const [count] = useCountShiftMutation();
  useDrawerToCount({ branchId: shift.branchId, shiftId: shift.id });
  const form = useSchemaForm({
    schema: shiftCountSchema,
    defaultValues: { countedCash: '', note: '' },
    onSubmit: async values => {
      const { error } = await count({ ...values, shiftId: shift.id, flowCount });
      if (error?.code === 'shifts.cashMoved') {
        await onCashMoved();
      }
      if (error) {
        throw error;
      }
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('shifts.count.title')}
      submitLabel={t('shifts.count.submit')}
      onClose={onClose}
    >
      <Field
        autoFocus
        as={MoneyInput}
        name="countedCash"
        label={t('finance.step.countedCash')}
        hint={t('finance.countHint')}
      />
      <Field name="note" kind="long" label={t('finance.field.note')} />
      <Text variant="secondary">{t('shifts.count.isFinal')}</Text>
    </FormDialog>
  );
};

export default CountDialog;
