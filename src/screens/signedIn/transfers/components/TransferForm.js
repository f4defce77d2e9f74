import { transferSchema } from '@ambervial/domain/schemas/transfers';
import { describeQuantity, sellableOf } from '@ambervial/domain/stock/quantity';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSendTransferMutation } from '../../../../api/transfers';
import { ChoiceInput, Field, FormScreen } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import ProductLines from '../../products/components/ProductLines';

const TransferForm = ({ title, branch, destinations }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [send] = useSendTransferMutation();
  const form = useSchemaForm({
    schema: transferSchema,
    defaultValues: {
      toBranchId: destinations.length === 1 ? destinations[0].id : null,
      note: '',
      lines: [],
    },
    onSubmit: async values => {
      await send({ ...values, fromBranchId: branch.id }).unwrap();
      navigation.popTo('Inventory', { tab: 'transfers', transferId: values.id });
    },
  });

  return (
    <FormScreen form={form} title={title} submitLabel={t('inventory.transfer.send')}>
      <Field
        name="toBranchId"
        as={ChoiceInput}
        label={t('inventory.transfer.destination')}
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ProductLines
        withLoose
        among={{ inStock: true }}
        hint={t('inventory.transfer.linesHint')}
        lineOf={({ id, ...product }) => ({
          ...product,
          productId: id,
          qty: Math.min(product.sellable, 1),
          looseQty: '',
        })}
        noteOf={line =>
          t('inventory.transfer.inStock', { qty: describeQuantity(sellableOf(line), t) })
        }
      />
      <Field name="note" label={t('inventory.note')} />
    </FormScreen>
  );
};

export default TransferForm;
