import { hasLots } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { newBatchSchemaFor } from '@ambervial/domain/schemas/stock';
import { useTranslation } from 'react-i18next';
import { useBookOpeningStockMutation } from '../../../../api/stock';
import { Field, FormDialog, MoneyInput, Text } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import { lotsWords } from '../../recalls/lotsWords';
import PackFields from './PackFields';

const OpeningStockDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [book] = useBookOpeningStockMutation();
  const form = useSchemaForm({
    schema: newBatchSchemaFor(product),
    defaultValues: {
      branchId: branch.id,
      productId: product.id,
      batchNo: '',
      expiry: '',
      qty: '',
      looseQty: '',
      costPrice: '',
    },
    onSubmit: async values => {
      const batch = await book(values).unwrap();
      if (batch.recalled) {
        toast(t('recalls.arrival.booked', lotsWords([batch])), { isError: true });
      }
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={productLabel(product)}
      submitLabel={t('inventory.opening.open')}
      onClose={onClose}
    >
      <Text tone="muted">{t('inventory.opening.hint')}</Text>
      {hasLots(product) && <PackFields product={product} />}
      <QuantityFields product={product} label={t('inventory.field.qty')} />
      <Field
        submits
        name="costPrice"
        as={MoneyInput}
        label={t('inventory.field.costPrice', { context: product.sellLoose && 'box' })}
      />
    </FormDialog>
  );
};

export default OpeningStockDialog;
