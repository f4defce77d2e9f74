import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PaymentDialog from '../../balances/components/PaymentDialog';
import Statement from '../../balances/components/Statement';
import CreditNoteDialog from './CreditNoteDialog';

const SupplierStatement = ({ supplierId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [line, setLine] = useState();
  const dialog = { line, onClose: () => setLine(undefined) };

  const open = tapped =>
    tapped.kind === 'invoice'
      ? navigation.navigate('Delivery', { id: tapped.documentId })
      : setLine(tapped);

  return (
    <>
      <Statement party="supplier" partyId={supplierId} onPress={open} />
      {line?.kind === 'credit_note' && <CreditNoteDialog {...dialog} />}
      {line?.kind === 'payment' && (
        <PaymentDialog {...dialog} party="supplier" cancelHint={t('suppliers.cancelPaymentHint')} />
      )}
    </>
  );
};

export default SupplierStatement;
