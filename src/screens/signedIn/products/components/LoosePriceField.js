import { useTranslation } from 'react-i18next';
import { Field, MoneyInput } from '../../../../components';

const LoosePriceField = () => {
  const { t } = useTranslation();

  return (
    <Field
      name="loosePrice"
      as={MoneyInput}
      label={t('products.field.loosePrice')}
      hint={t('products.hint.loosePrice')}
    />
  );
};

export default LoosePriceField;
