import { SHIFT_FIGURES } from '@ambervial/domain/finance/shifts';
import { shiftCorrectionSchema } from '@ambervial/domain/schemas/shifts';
import { useTranslation } from 'react-i18next';
import { useCorrectShiftMutation } from '../../../../api/shifts';
import { ChoiceInput, Field, FormDialog, MoneyInput, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import FloatSourceField from './FloatSourceField';

const CorrectionDialog = ({ shift, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = useOptions('finance.step', SHIFT_FIGURES);
  const [correct] = useCorrectShiftMutation();
  const form = useSchemaForm({
    schema: shiftCorrectionSchema,
    defaultValues: {
      figure: shift.endedAt ? 'countedCash' : 'openingFloat',
      amount: '',
      floatSource: shift.floatSource,
      reason: '',
    },
    onSubmit: correction =>
      correct({ ...correction, shiftId: shift.id })
        .unwrap()
        .then(onClose),
  });
  const figure = form.watch('figure');

  return (
    <FormDialog
      form={form}
      title={t(shift.endedAt ? 'shifts.correct.either' : 'shifts.correct.float')}
      onClose={onClose}
    >
      {shift.endedAt && (
        <Field as={ChoiceInput} name="figure" label={t('shifts.correct.which')} options={figures} />
      )}
      <Field
        autoFocus
        as={MoneyInput}
        name="amount"
        label={t('shifts.correct.amount')}
        hint={t('shifts.correct.entered', { amount: format.money(shift[figure]) })}
      />
      {figure === 'openingFloat' && <FloatSourceField />}
      <Field submits name="reason" label={t('shifts.reason')} />
      {shift.endedAt && <Text variant="secondary">{t('shifts.correct.closeStays')}</Text>}
    </FormDialog>
  );
};

export default CorrectionDialog;
