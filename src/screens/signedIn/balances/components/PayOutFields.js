import { EXPENSE_METHODS } from '@ambervial/domain/finance/till';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, DateInput, Field, Toggle } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useToday } from '../../../../hooks/useToday';
import DrawerField from '../../shifts/components/DrawerField';

/** How and when money left a branch, or with a `drawerLabel` came in: `method`, `fromDrawer`, `date` and `shiftId`. */
const PayOutFields = ({ drawerLabel }) => {
  const { t } = useTranslation();
  const methods = useOptions('terms.method', EXPENSE_METHODS);
  const today = useToday();
  const [method, date, fromDrawer] = useWatch({ name: ['method', 'date', 'fromDrawer'] });

  return (
    <>
      <Field
        fill
        as={ChoiceInput}
        name="method"
        label={t('reports.column.methods')}
        options={methods}
      />
      {method === 'cash' && (
        <Field as={Toggle} name="fromDrawer" label={drawerLabel ?? t('finance.fromDrawer')} />
      )}
      <Field
        as={DateInput}
        name="date"
        label={t('finance.paidOn')}
        hint={date < today && t('finance.paidEarlierHint')}
      />
      {method === 'cash' && fromDrawer && <DrawerField />}
    </>
  );
};

export default PayOutFields;
