import { productLabel } from '@ambervial/domain/products/productLabel';
import { purchaseOrderSchema } from '@ambervial/domain/schemas/procurement';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useChangePurchaseOrderMutation,
  useDraftPurchaseOrderMutation,
} from '../../../../api/purchaseOrders';
import {
  Button,
  Column,
  Field,
  FieldNote,
  FormScreen,
  IconButton,
  Panes,
} from '../../../../components';
import { useNewId } from '../../../../hooks/useNewId';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import ProductPicker from '../../products/components/ProductPicker';
import SupplierInput from '../../suppliers/components/SupplierInput';
import LineHeading from './LineHeading';

const lineFor = ({ id, name, strength, form, packSize, orderMultiple }) => ({
  productId: id,
  name,
  strength,
  form,
  packSize,
  qty: orderMultiple,
  unitCost: '',
});

const PurchaseOrderForm = ({ title, order, firstProduct }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { branch, tenant } = useWorkspace();
  const newOrderId = useNewId();
  const [isPicking, setPicking] = useState(false);
  const [draft] = useDraftPurchaseOrderMutation();
  const [change] = useChangePurchaseOrderMutation();
  const form = useSchemaForm({
    schema: purchaseOrderSchema,
    defaultValues: order ?? {
      supplierId: null,
      note: '',
      lines: firstProduct ? [lineFor(firstProduct)] : [],
    },
    onSubmit: async values => {
      const saved = await (
        order
          ? change({ ...values, id: order.id })
          : draft({ ...values, id: newOrderId, branchId: branch.id })
      ).unwrap();
      navigation.goBack();
      openSection('Procurement', { openId: saved.id });
    },
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });

  const add = product =>
    lines.fields.some(line => line.productId === product.id)
      ? toast(t('procurement.productTwice'), { isError: true })
      : lines.append(lineFor(product));

  return (
    <FormScreen form={form} title={title} submitLabel={t('procurement.saveDraft')}>
      <Field as={SupplierInput} name="supplierId" label={t('procurement.supplier')} />
      {lines.fields.map((line, index) => (
        <Column key={line.id} role="group" aria-label={productLabel(line)}>
          <LineHeading line={line}>
            <IconButton
              icon="delete-outline"
              label={t('procurement.removeLine', { name: productLabel(line) })}
              onPress={() => lines.remove(index)}
            />
          </LineHeading>
          <Panes compact>
            <Field
              selectTextOnFocus
              name={`lines.${index}.qty`}
              kind="whole"
              label={t('procurement.quantity')}
            />
            <Field
              name={`lines.${index}.unitCost`}
              kind="decimal"
              suffix={tenant.currency}
              label={t('procurement.unitCost')}
              placeholder={t('procurement.lastCost')}
            />
          </Panes>
        </Column>
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t('procurement.addProduct')}
        onPress={() => setPicking(true)}
      />
      {lines.fields.length === 0 && form.formState.errors.lines && (
        <FieldNote error={t('procurement.noLines')} />
      )}
      <Field
        name="note"
        kind="long"
        label={t('procurement.note')}
        hint={t('procurement.noteHint')}
      />
      {isPicking && <ProductPicker onPick={add} onClose={() => setPicking(false)} />}
    </FormScreen>
  );
};

export default PurchaseOrderForm;
