import { transferSchema } from '@ambervial/domain/schemas/transfers';
import { useTranslation } from 'react-i18next';
import { useSendTransferMutation, useTransferDestinationsQuery } from '../../../api/transfers';
import { Banner, ChoiceInput, Field, FormScreen, QueryView } from '../../../components';
import { useNewId } from '../../../hooks/useNewId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ProductLines from '../products/components/ProductLines';

const TransferFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const destinations = useTransferDestinationsQuery({ branchId: branch.id });
  const [send] = useSendTransferMutation();
  const form = useSchemaForm({
    schema: transferSchema,
    defaultValues: { id: useNewId(), toBranchId: null, note: '', lines: [] },
    onSubmit: async values => {
      await send({ ...values, fromBranchId: branch.id }).unwrap();
      navigation.popTo('Inventory', { tab: 'transfers', transferId: values.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('inventory.transfer.formTitle', { branch: branch.name })}
      submitLabel={t('inventory.transfer.send')}
    >
      <QueryView query={destinations}>
        {({ items }) =>
          items.length === 0 ? (
            <Banner message={t('inventory.transfer.oneBranch')} />
          ) : (
            <Field
              name="toBranchId"
              as={ChoiceInput}
              label={t('inventory.transfer.destination')}
              options={items.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )
        }
      </QueryView>
      <ProductLines
        among={{ inStock: true }}
        hint={t('inventory.transfer.linesHint')}
        lineOf={({ id, ...product }) => ({ ...product, productId: id, qty: 1 })}
        noteOf={line => t('products.inStock', { units: line.sellable })}
      />
      <Field name="note" label={t('inventory.note')} />
    </FormScreen>
  );
};

export default TransferFormScreen;
