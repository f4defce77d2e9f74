import { productLabel } from '@ambervial/domain/products/productLabel';
import { productSchema } from '@ambervial/domain/schemas/products';
import { useTranslation } from 'react-i18next';
import { useChangeProductMutation } from '../../../../api/products';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import PrescriptionInput from './PrescriptionInput';

const schema = productSchema.pick({ rxRequired: true });

/** The one detail of a product that a pharmacist may change. */
const PrescriptionSettingDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangeProductMutation();
  const form = useSchemaForm({
    schema,
    defaultValues: { rxRequired: product.rxRequired },
    onSubmit: (_, { changes }) =>
      change({ ...changes, id: product.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(product)} onClose={onClose}>
      <Field name="rxRequired" as={PrescriptionInput} label={t('products.field.rxRequired')} />
    </FormDialog>
  );
};

export default PrescriptionSettingDialog;
