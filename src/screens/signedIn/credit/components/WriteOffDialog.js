import { useTranslation } from 'react-i18next';
import { useCancelDebtWriteOffMutation, useDebtWriteOffQuery } from '../../../../api/credit';
import { DetailRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from '../../balances/components/DocumentDialog';

const WriteOffDialog = ({ line, onClose }) => {
  const { t } = useTranslation();
  const { money, date } = useFormat();
  const keepsBooks = useWorkspace().can('write', 'finance');
  const query = useDebtWriteOffQuery(line.documentId);
  const [cancel] = useCancelDebtWriteOffMutation();
  const mayCancel = keepsBooks && query.currentData?.standing > 0;

  const cancelling = mayCancel && {
    title: t('credit.writeOff.cancel'),
    message: t('credit.writeOff.cancelHint'),
    onSubmit: ({ reason }) => cancel({ reason, id: line.documentId }),
  };

  return (
    <DocumentDialog {...{ line, query, cancelling, onClose }}>
      {writeOff => (
        <>
          <Text variant="figure">{money(writeOff.amount)}</Text>
          {writeOff.reason && <Text>{writeOff.reason}</Text>}
          <DetailRow label={t('balances.column.date')} value={date(writeOff.date)} />
          <DetailRow label={t('finance.field.staffName')} value={writeOff.staffName} />
          {writeOff.standing !== writeOff.amount && (
            <DetailRow label={t('credit.writeOff.standing')} value={money(writeOff.standing)} />
          )}
        </>
      )}
    </DocumentDialog>
  );
};

export default WriteOffDialog;
