import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Statement from '../../balances/components/Statement';
import CreditNoteDialog from './CreditNoteDialog';
import PaymentDialog from './PaymentDialog';

const DIALOG_OF_KIND = { credit_note: CreditNoteDialog, payment: PaymentDialog };

const SupplierStatement = ({ supplierId }) => {
  const navigation = useNavigation();
  const [line, setLine] = useState();
  const LineDialog = DIALOG_OF_KIND[line?.kind];

  const open = tapped =>
    tapped.kind === 'invoice'
      ? navigation.navigate('Delivery', { id: tapped.documentId })
      : setLine(tapped);

  return (
    <>
      <Statement party="supplier" partyId={supplierId} onPress={open} />
      {line && <LineDialog line={line} onClose={() => setLine(undefined)} />}
    </>
  );
};

export default SupplierStatement;
