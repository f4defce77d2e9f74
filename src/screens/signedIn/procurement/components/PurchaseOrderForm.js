import { mergeDraft } from '@ambervial/domain/procurement/mergeDraft';
import { purchaseOrderSchema } from '@ambervial/domain/schemas/procurement';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangePurchaseOrderMutation,
  useDraftPurchaseOrderMutation,
} from '../../../../api/purchaseOrders';
import { useLazyStockLevelQuery } from '../../../../api/stock';
import { BranchPicker, Field, FormScreen, MoneyInput } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import OrderChangedNotice from '../../deliveries/components/OrderChangedNotice';
import ProductLines from '../../products/components/ProductLines';
import SupplierInput from '../../suppliers/components/SupplierInput';
import DraftTotal from './DraftTotal';

const lineFor = ({ id, name, strength, form, packSize, orderMultiple, lastCost }) => ({
  productId: id,
  name,
  strength,
  form,
  packSize,
  qty: orderMultiple,
  unitCost: lastCost ?? '',
});

const PurchaseOrderForm = ({ title, order, supplierId, firstProduct }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { branch } = useWorkspace();
  const [seen, setSeen] = useState(order);
  const [readLevel] = useLazyStockLevelQuery();
  const [draft] = useDraftPurchaseOrderMutation();
  const [change] = useChangePurchaseOrderMutation();
  const form = useSchemaForm({
    schema: purchaseOrderSchema,
    defaultValues: order ?? {
      supplierId: supplierId ?? firstProduct?.lastSupplierId ?? null,
      note: '',
      lines: firstProduct ? [lineFor(firstProduct)] : [],
    },
    onSubmit: async (values, { id, changes }) => {
      const saved = await (
        order
          ? change({ ...changes, id, version: seen.version })
          : draft({ ...values, id, branchId: branch.id })
      ).unwrap();
      navigation.goBack();
      openSection('Procurement', { openId: saved.id });
    },
  });

  const showChanges = () => {
    const merged = mergeDraft({ seen, stored: order, typed: form.getValues() });
    form.reset(order);
    form.reset(merged, { keepDefaultValues: true });
    setSeen(order);
  };

  const lineOf = async ({ id: productId }) => {
    const product = await readLevel({ branchId: branch.id, productId }).unwrap();
    if (!form.getValues('supplierId') && product.lastSupplierId) {
      form.setValue('supplierId', product.lastSupplierId, { shouldValidate: true });
    }
    return lineFor(product);
  };

  return (
    <FormScreen
      form={form}
      title={title}
      badge={!order && <BranchPicker />}
      summary={<DraftTotal control={form.control} />}
      notice={
        order?.version !== seen?.version &&
        !form.isBusy && (
          <OrderChangedNotice
            order={order}
            step="edit"
            message={t('procurement.meanwhile.edited')}
            actionLabel={t('procurement.meanwhile.show')}
            onPress={showChanges}
          />
        )
      }
      submitLabel={t('procurement.saveDraft')}
    >
      <Field as={SupplierInput} name="supplierId" label={t('procurement.supplier')} />
      <ProductLines lineOf={lineOf}>
        {prefix => (
          <Field as={MoneyInput} name={`${prefix}unitCost`} label={t('procurement.unitCost')} />
        )}
      </ProductLines>
      <Field
        name="note"
        kind="long"
        label={t('procurement.note')}
        hint={t('procurement.noteHint')}
      />
    </FormScreen>
  );
};

export default PurchaseOrderForm;
