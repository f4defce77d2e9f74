import { productLabel } from '@ambervial/domain/products/productLabel';
import { recallSchema } from '@ambervial/domain/schemas/recalls';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useRecallLotMutation } from '../../../../api/recalls';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import LotTrace from './LotTrace';

const TYPING_PAUSE_MS = 400;

/** Shows the trace of the typed lot before it is recalled, so that a slip in its number stands out. */
const RecallDialog = ({ product, batchNo = '', onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [recall] = useRecallLotMutation();
  const form = useSchemaForm({
    schema: recallSchema,
    defaultValues: { productId: product.id, batchNo, reason: '' },
    onSubmit: async values => {
      await recall(values).unwrap();
      onClose();
      navigation.replaceParams({ tab: 'recalls', recallId: values.id });
    },
  });
  const [typedLot] = useDebounce(form.watch('batchNo').trim(), TYPING_PAUSE_MS);

  return (
    <FormDialog
      form={form}
      title={t('recalls.formTitle', { name: productLabel(product) })}
      submitLabel={t('recalls.confirm')}
      submitKind="danger"
      onClose={onClose}
    >
      <Text>{t('recalls.warning')}</Text>
      <Field
        name="batchNo"
        kind="code"
        autoCapitalize="characters"
        label={t('recalls.lotNumber')}
      />
      <Field name="reason" label={t('inventory.reason')} hint={t('recalls.reasonHint')} />
      {typedLot !== '' && <LotTrace totalsOnly productId={product.id} batchNo={typedLot} />}
    </FormDialog>
  );
};

export default RecallDialog;
