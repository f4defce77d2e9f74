import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientAccountQuery } from '../../../api/credit';
import { Screen, ToolButton } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import Statement from '../balances/components/Statement';
import RepaymentDialog from './components/RepaymentDialog';
import TakePaymentButton from './components/TakePaymentButton';
import WriteOffDialog from './components/WriteOffDialog';
import { holderOf } from './holderOf';

const DIALOG_OF_KIND = { payment: RepaymentDialog, write_off: WriteOffDialog };

const PatientAccountScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { id } = route.params;
  const account = usePatientAccountQuery(id).currentData;
  const [line, setLine] = useState();
  const LineDialog = DIALOG_OF_KIND[line?.kind];

  const open = tapped =>
    tapped.kind === 'sale' && can('read', 'pos')
      ? navigation.navigate('Receipt', { saleId: tapped.documentId })
      : setLine(tapped);

  return (
    <Screen
      fixed
      title={
        account ? t('balances.statementOf', { name: holderOf(account, t) }) : t('credit.statement')
      }
      action={account && <TakePaymentButton as={ToolButton} account={account} />}
    >
      <Statement party="patient" partyId={id} onPress={open} />
      {LineDialog && <LineDialog line={line} onClose={() => setLine(undefined)} />}
    </Screen>
  );
};

export default PatientAccountScreen;
