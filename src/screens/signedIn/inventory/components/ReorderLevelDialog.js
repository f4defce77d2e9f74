import { productLabel } from '@ambervial/domain/products/productLabel';
import { reorderLevelSchema } from '@ambervial/domain/schemas/stock';
import { useTranslation } from 'react-i18next';
import { useChangeReorderLevelMutation } from '../../../../api/stock';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ReorderLevelDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [change] = useChangeReorderLevelMutation();
  const form = useSchemaForm({
    schema: reorderLevelSchema,
    defaultValues: { branchId: branch.id, reorderLevel: product.reorderLevel },
    onSubmit: values =>
      change({ ...values, productId: product.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(product)} onClose={onClose}>
      <Field
        submits
        autoFocus
        selectTextOnFocus
        name="reorderLevel"
        kind="whole"
        label={t('inventory.reorderLevel')}
        hint={t('inventory.reorderLevelHint', { branch: branch.name })}
      />
    </FormDialog>
  );
};

export default ReorderLevelDialog;
