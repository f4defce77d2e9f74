import { useTranslation } from 'react-i18next';
import { Field, MoneyInput } from '../../../../components';
import { usePriceWording } from '../../../../hooks/usePriceWording';

const LoosePriceField = () => {
  const { t } = useTranslation();
  const wording = usePriceWording();

  return (
    <Field
      name="loosePrice"
      as={MoneyInput}
      label={t('products.field.loosePrice')}
      hint={t('products.hint.loosePrice', wording)}
    />
  );
};

export default LoosePriceField;
