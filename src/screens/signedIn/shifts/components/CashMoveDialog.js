import { cashMoveSchema } from '@ambervial/domain/schemas/shifts';
import { useTranslation } from 'react-i18next';
import { useMoveCashMutation } from '../../../../api/shifts';
import { Banner, Chips, Field, FormDialog, MoneyInput } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const CashMoveDialog = ({ shift, direction, onClose }) => {
  const { t } = useTranslation();
  const { title, hint, reasons } = t(`shifts.moves.${direction}`, { returnObjects: true });
  const [moveCash] = useMoveCashMutation();
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema: cashMoveSchema,
    defaultValues: { shiftId: shift.id, direction, amount: '', reason: '' },
    onSubmit: async move => {
      await moveCash(move).unwrap();
      openDrawer({ fromDrawer: !shift.endedAt });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      {shift.endedAt && <Banner message={t('shifts.moves.late')} />}
      <Field
        autoFocus
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={hint}
      />
      <Chips
        label={t('orderQueue.commonReasons')}
        value={form.watch('reason')}
        options={Object.values(reasons).map(label => ({ label, value: label }))}
        onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <Field submits name="reason" label={t('shifts.reason')} />
    </FormDialog>
  );
};

export default CashMoveDialog;
