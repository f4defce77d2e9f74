import { useTranslation } from 'react-i18next';
import { Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const BalanceStats = ({ of: { balance, overdue }, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row wrap gap={2} align="stretch" {...row}>
      <Stat
        label={t(balance < 0 ? 'balances.inCredit' : 'balances.owed')}
        value={format.money(Math.abs(balance))}
      />
      <Stat
        label={t('balances.overdue')}
        value={format.money(overdue)}
        tone={overdue > 0 ? 'danger' : undefined}
      />
    </Row>
  );
};

export default BalanceStats;
