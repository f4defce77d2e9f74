import { productLabel } from '@ambervial/domain/products/productLabel';
import { quarantineSchema } from '@ambervial/domain/schemas/stock';
import { quarantinedOf, usableOf } from '@ambervial/domain/stock/batchParts';
import { useTranslation } from 'react-i18next';
import { useQuarantineBatchMutation, useReleaseBatchMutation } from '../../../../api/stock';
import { Field, FormDialog, Text } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** Puts units of a batch into quarantine, or with `releases` takes them out. */
const QuarantineDialog = ({ product, batch, releases, onClose }) => {
  const { t } = useTranslation();
  const [quarantine] = useQuarantineBatchMutation();
  const [release] = useReleaseBatchMutation();
  const [action, save, quantity] = releases
    ? ['release', release, quarantinedOf(batch)]
    : ['quarantine', quarantine, usableOf(batch)];
  const form = useSchemaForm({
    schema: quarantineSchema,
    defaultValues: { ...quantity, note: '' },
    onSubmit: values =>
      save({ ...values, batchId: batch.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t(`inventory.${action}.title`, {
        batchNo: batch.batchNo,
        context: batch.batchNo ? undefined : 'noLot',
      })}
      submitLabel={t(`inventory.batchAction.${action}`)}
      onClose={onClose}
    >
      <Text>{t(`inventory.${action}.hint`, { name: productLabel(product) })}</Text>
      <QuantityFields product={product} held={batch} label={t('inventory.field.qty')} />
      <Field submits name="note" label={t('inventory.reason')} />
    </FormDialog>
  );
};

export default QuarantineDialog;
