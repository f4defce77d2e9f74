import { arrivalSchema } from '@ambervial/domain/schemas/transfers';
import { useTranslation } from 'react-i18next';
import { useReceiveTransferMutation } from '../../../../api/transfers';
import { FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import RecalledLotsBanner from '../../recalls/components/RecalledLotsBanner';
import ArrivalFields from './ArrivalFields';

const ArrivalDialog = ({ transfer: { id, number, lines }, onClose }) => {
  const { t } = useTranslation();
  const [receive] = useReceiveTransferMutation();
  const form = useSchemaForm({
    schema: arrivalSchema,
    defaultValues: {
      lines: lines.map(({ batchId, qty, looseQty }) => ({
        batchId,
        receivedQty: qty,
        receivedLooseQty: looseQty,
      })),
    },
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
        <ArrivalFields key={line.batchId} line={line} prefix={`lines.${index}.`} />
      ))}
    </FormDialog>
  );
};

export default ArrivalDialog;
