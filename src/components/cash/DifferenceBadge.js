import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Badge from '../display/Badge';

const BY_SIGN = { '-1': ['short', 'danger'], 0: ['balanced', 'good'], 1: ['over', 'caution'] };

const DifferenceBadge = ({ diff }) => {
  const { t } = useTranslation();
  const [outcome, tone] = BY_SIGN[Big(diff).cmp(0)];

  return (
    <Badge
      tone={tone}
      label={t(`finance.outcome.${outcome}`, { amount: useFormat().money(Big(diff).abs()) })}
    />
  );
};

export default DifferenceBadge;
