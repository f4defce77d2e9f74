import { productLabel } from '@ambervial/domain/products/productLabel';
import { productSchema } from '@ambervial/domain/schemas/products';
import { useChangeProductMutation } from '../../../../api/products';
import { FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import PrescriptionFields from './PrescriptionFields';

const schema = productSchema.pick({ rxRequired: true, controlled: true });

/** The details of a product that a pharmacist may change. */
const PrescriptionSettingDialog = ({ product, onClose }) => {
  const [change] = useChangeProductMutation();
  const form = useSchemaForm({
    schema,
    defaultValues: { rxRequired: product.rxRequired, controlled: product.controlled },
    onSubmit: (_, { changes }) =>
      change({ ...changes, id: product.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(product)} onClose={onClose}>
      <PrescriptionFields product={product} />
    </FormDialog>
  );
};

export default PrescriptionSettingDialog;
