import { owedOf } from '@ambervial/domain/balances/ageing';
import { useTranslation } from 'react-i18next';
import { Stat, Tiles } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const BalanceStats = ({ of, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { overdue, ageing } = of;

  return (
    <Tiles {...row}>
      <Stat label={t('balances.owed')} value={format.money(owedOf(of))} />
      <Stat
        label={t('balances.overdue')}
        value={format.money(overdue)}
        tone={overdue > 0 ? 'danger' : undefined}
      />
      {ageing.credit < 0 && (
        <Stat label={t('balances.age.credit')} value={format.money(-ageing.credit)} />
      )}
    </Tiles>
  );
};

export default BalanceStats;
