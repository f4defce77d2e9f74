import { productLabel } from '@ambervial/domain/products/productLabel';
import { newBatchSchema } from '@ambervial/domain/schemas/stock';
import { useTranslation } from 'react-i18next';
import { useBookOpeningStockMutation } from '../../../../api/stock';
import { FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import { lotsWords } from '../../recalls/lotsWords';
import LotFields from './LotFields';

const OpeningStockDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [book] = useBookOpeningStockMutation();
  const form = useSchemaForm({
    schema: newBatchSchema,
    defaultValues: {
      branchId: branch.id,
      productId: product.id,
      batchNo: '',
      expiry: '',
      qty: '',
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
      <LotFields product={product} />
    </FormDialog>
  );
};

export default OpeningStockDialog;
