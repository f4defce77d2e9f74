import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, FigureRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import Ageing from '../../balances/components/Ageing';
import BalanceStats from '../../balances/components/BalanceStats';
import CreditLimitRow from '../../patients/components/CreditLimitRow';
import NewWriteOffDialog from './NewWriteOffDialog';
import PaybackDialog from './PaybackDialog';

const AccountDetail = ({ account }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const [dialog, setDialog] = useState();
  const closeDialog = () => setDialog(undefined);
  const elsewhere = account.balance - account.balanceInReach;

  return (
    <>
      {account.phone && (
        <Text selectable tone="muted">
          {account.phone}
        </Text>
      )}
      {account.isErased && <Banner message={t('credit.erasedHint')} />}
      <BalanceStats of={account} />
      {elsewhere > 0 && (
        <Text variant="secondary">
          {t('credit.elsewhere', { amount: format.money(elsewhere) })}
        </Text>
      )}
      <Ageing of={account} />
      <Column gap={0}>
        {!account.isErased && <CreditLimitRow patient={account} />}
        <FigureRow
          title={t('credit.statement')}
          icon="chevron-right"
          onPress={() => navigation.navigate('PatientAccount', { id: account.id })}
        />
        {can('write', 'finance') && account.balanceInReach > 0 && (
          <FigureRow
            title={t('credit.writeOff.open')}
            icon="chevron-right"
            onPress={() => setDialog('writeOff')}
          />
        )}
        {can('write', 'credit') && account.balance < 0 && (
          <FigureRow
            title={t('credit.payback.open')}
            icon="chevron-right"
            onPress={() => setDialog('payback')}
          />
        )}
      </Column>
      {dialog === 'writeOff' && <NewWriteOffDialog account={account} onClose={closeDialog} />}
      {dialog === 'payback' && <PaybackDialog account={account} onClose={closeDialog} />}
    </>
  );
};

export default AccountDetail;
