import { productLabel } from '@ambervial/domain/products/productLabel';
import { arrivalSchema } from '@ambervial/domain/schemas/transfers';
import { useTranslation } from 'react-i18next';
import { useReceiveTransferMutation } from '../../../../api/transfers';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useLotLabel } from '../../batches/useLotLabel';
import RecalledLotsBanner from '../../recalls/components/RecalledLotsBanner';

const ArrivalDialog = ({ transfer: { id, number, lines }, onClose }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const [receive] = useReceiveTransferMutation();
  const form = useSchemaForm({
    schema: arrivalSchema,
    defaultValues: { lines: lines.map(({ batchId, qty }) => ({ batchId, receivedQty: qty })) },
    onSubmit: values =>
      receive({ ...values, id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t('inventory.transfer.receiveTitle', { number })}
      submitLabel={t('inventory.transfer.bookIn')}
      onClose={onClose}
    >
      <RecalledLotsBanner lots={lines.filter(line => line.recalled)} />
      <Text tone="muted">{t('inventory.transfer.receiveHint')}</Text>
      {lines.map((line, index) => (
        <Field
          key={line.batchId}
          selectTextOnFocus
          name={`lines.${index}.receivedQty`}
          kind="whole"
          label={productLabel(line)}
          hint={lotLabel(line)}
          suffix={t('inventory.transfer.ofSent', { qty: line.qty })}
        />
      ))}
    </FormDialog>
  );
};

export default ArrivalDialog;
