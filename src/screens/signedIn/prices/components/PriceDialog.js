import { productLabel } from '@ambervial/domain/products/productLabel';
import { productSchema } from '@ambervial/domain/schemas/products';
import { useTranslation } from 'react-i18next';
import { useChangeProductMutation } from '../../../../api/products';
import { Field, FormDialog, MoneyInput } from '../../../../components';
import { usePriceWording } from '../../../../hooks/usePriceWording';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import BelowCostNote from '../../products/components/BelowCostNote';
import LoosePriceField from '../../products/components/LoosePriceField';

const schema = productSchema.pick({ price: true, loosePrice: true });

const PriceDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const wording = usePriceWording();
  const [change] = useChangeProductMutation();
  const form = useSchemaForm({
    schema,
    defaultValues: { price: product.price, loosePrice: product.loosePrice ?? '' },
    onSubmit: (_, { changes }) =>
      change({ ...changes, id: product.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(product)} onClose={onClose}>
      <Field
        submits
        name="price"
        as={MoneyInput}
        label={t('products.field.price')}
        hint={t('products.hint.price', wording)}
      />
      <BelowCostNote product={product} field="price" />
      {product.sellLoose && <LoosePriceField />}
      <BelowCostNote product={product} field="loosePrice" />
    </FormDialog>
  );
};

export default PriceDialog;
