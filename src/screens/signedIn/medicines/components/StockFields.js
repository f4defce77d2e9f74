import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Panes } from '../../../../components';
import AmountInput from '../../../../components/regimens/AmountInput';

const StockFields = () => {
  const { t } = useTranslation();
  const [schedule, stockCount] = useWatch({ name: ['schedule', 'stockCount'] });
  const [name, suffix] =
    schedule === 'as_needed'
      ? ['refillAtDoses', t('medicines.form.dosesLeft')]
      : ['refillThreshold', t('medicines.form.daysLeft')];

  return (
    <Panes compact>
      <Field
        as={AmountInput}
        name="stockCount"
        label={t('medicines.form.stockCount')}
        hint={t('medicines.form.stockCountHint')}
      />
      {(stockCount ?? '') !== '' && (
        <Field
          key={name}
          selectTextOnFocus
          name={name}
          kind="whole"
          suffix={suffix}
          label={t('medicines.form.refillThreshold')}
        />
      )}
    </Panes>
  );
};

export default StockFields;
