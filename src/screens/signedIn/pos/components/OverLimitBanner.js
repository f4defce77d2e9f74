import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const OverLimitBanner = ({ overLimit: { amount, balance, creditLimit }, name }) => {
  const { t } = useTranslation();
  const { money } = useFormat();

  return (
    <Banner
      tone="caution"
      icon="notebook-outline"
      title={[t('credit.till.overLimit'), name].filter(Boolean).join(' · ')}
      message={t('credit.till.wouldOwe', {
        amount: money(amount),
        balance: money(balance),
        limit: money(creditLimit),
      })}
    />
  );
};

export default OverLimitBanner;
