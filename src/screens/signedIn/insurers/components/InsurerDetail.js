import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Divider, FigureRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import Ageing from '../../balances/components/Ageing';
import BalanceStats from '../../balances/components/BalanceStats';

const InsurerDetail = ({ insurer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, email, address, unclaimed, waiting, toReceive, overdue } = insurer;
  const stages = { unclaimed, waiting, [toReceive < 0 ? 'paidAhead' : 'toReceive']: toReceive };

  return (
    <>
      {(email || address) && (
        <Text selectable tone="muted">
          {[email, address].filter(Boolean).join('\n')}
        </Text>
      )}
      <BalanceStats of={insurer} />
      {Object.entries(stages)
        .filter(([, amount]) => Number(amount))
        .map(([stage, amount]) => (
          <DetailRow
            key={stage}
            label={t(`insurers.stage.${stage}`)}
            value={format.money(amount)}
          />
        ))}
      {overdue > 0 && <Divider />}
      <Ageing of={insurer} />
      <Column gap={0}>
        {['claims', 'statement'].map(tab => (
          <FigureRow
            key={tab}
            title={t(`insurers.tab.${tab}`)}
            icon="chevron-right"
            onPress={() => navigation.navigate('Insurer', { id, tab })}
          />
        ))}
      </Column>
    </>
  );
};

export default InsurerDetail;
