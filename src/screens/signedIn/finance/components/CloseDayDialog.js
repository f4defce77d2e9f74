import { cashDifference } from '@ambervial/domain/finance/till';
import { amount } from '@ambervial/domain/schemas/fields';
import { dayCloseSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useCloseDayMutation, useOpenTillQuery } from '../../../../api/finance';
import {
  DateInput,
  DetailRow,
  Field,
  FormDialog,
  MoneyInput,
  QueryView,
  Text,
} from '../../../../components';
import DifferenceBadge from '../../../../components/cash/DifferenceBadge';
import { useDrawerToCount } from '../../../../hooks/useCashDrawer';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ShiftTotals from '../../shifts/components/ShiftTotals';

const CloseDayDialog = ({ till: { branchId, date, firstDate }, onClosed, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant } = useWorkspace();
  const [closeDay] = useCloseDayMutation();
  useDrawerToCount({ branchId });
  const form = useSchemaForm({
    schema: dayCloseSchema,
    defaultValues: { branchId, date, countedCash: '', note: '' },
    onSubmit: count =>
      closeDay({ ...count, expectedCash: query.currentData?.expectedCash })
        .unwrap()
        .then(onClosed),
  });
  const query = useOpenTillQuery({ branchId, date: form.watch('date') });
  const { data: counted } = amount.safeParse(form.watch('countedCash'));

  return (
    <FormDialog
      form={form}
      title={t('finance.closeDay')}
      submitLabel={t('finance.confirmClose')}
      onClose={onClose}
    >
      {firstDate < date && <Field as={DateInput} name="date" label={t('finance.dayToClose')} />}
      <Field
        autoFocus
        as={MoneyInput}
        name="countedCash"
        label={t('finance.step.countedCash')}
        hint={t(query.data?.shifts ? 'shifts.dayCountHint' : 'finance.countHint')}
      />
      <QueryView query={query}>
        {({ openingFloat, expectedCash, shifts }) => (
          <>
            {firstDate < date && (
              <DetailRow
                label={t('finance.step.openingFloat')}
                value={format.money(openingFloat)}
              />
            )}
            <DetailRow
              bold
              label={t('finance.step.expectedCash')}
              value={format.money(expectedCash)}
            />
            {counted && (
              <DifferenceBadge diff={cashDifference(counted, expectedCash, tenant.currency)} />
            )}
            {shifts && (
              <ShiftTotals
                shifts={shifts}
                diff={counted && cashDifference(counted, expectedCash, tenant.currency)}
              />
            )}
          </>
        )}
      </QueryView>
      <Field name="note" kind="long" label={t('finance.field.note')} />
      <Text variant="secondary">{t('finance.closeIsFinal')}</Text>
    </FormDialog>
  );
};

export default CloseDayDialog;
