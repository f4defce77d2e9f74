import { expiry } from '@ambervial/domain/schemas/stock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';

/** An expiry typed as the pack prints it. The hint says which date that was read as. */
const ExpiryField = ({ name }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { data: date } = expiry.safeParse(useWatch({ name }));
  const reading =
    date &&
    t(date < today ? 'inventory.field.expired' : 'inventory.field.sellsThrough', {
      date: format.date(date),
    });

  return (
    <Field
      name={name}
      kind="code"
      keyboardType="numbers-and-punctuation"
      label={t('inventory.field.expiry')}
      placeholder={t('inventory.field.expiryFormat')}
      hint={reading}
    />
  );
};

export default ExpiryField;
