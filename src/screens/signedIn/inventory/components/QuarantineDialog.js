import { productLabel } from '@ambervial/domain/products/productLabel';
import { quarantineSchema } from '@ambervial/domain/schemas/stock';
import { useTranslation } from 'react-i18next';
import { useQuarantineBatchMutation, useReleaseBatchMutation } from '../../../../api/stock';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** Puts units of a batch into quarantine, or with `releases` takes them out. */
const QuarantineDialog = ({ product, batch, releases, onClose }) => {
  const { t } = useTranslation();
  const [quarantine] = useQuarantineBatchMutation();
  const [release] = useReleaseBatchMutation();
  const [action, save, qty] = releases
    ? ['release', release, batch.quarantinedQty]
    : ['quarantine', quarantine, batch.usableQty];
  const form = useSchemaForm({
    schema: quarantineSchema,
    defaultValues: { qty, note: '' },
    onSubmit: values =>
      save({ ...values, batchId: batch.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t(`inventory.${action}.title`, batch)}
      submitLabel={t(`inventory.batchAction.${action}`)}
      onClose={onClose}
    >
      <Text>{t(`inventory.${action}.hint`, { name: productLabel(product) })}</Text>
      <Field name="qty" kind="whole" label={t('inventory.field.qty')} />
      <Field submits name="note" label={t('inventory.reason')} />
    </FormDialog>
  );
};

export default QuarantineDialog;
