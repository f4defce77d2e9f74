import { standingOf } from '@ambervial/domain/balances/ageing';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { overdue: 'danger', notDue: 'muted', settled: 'good', inCredit: 'info' };

const BalanceBadge = ({ of }) => {
  const { t } = useTranslation();
  const standing = standingOf(of);

  return <Badge tone={TONES[standing]} label={t(`balances.${standing}`)} />;
};

export default BalanceBadge;
