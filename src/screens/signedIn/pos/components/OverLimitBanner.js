import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useCartAccount } from '../useCartAccount';

const OverLimitBanner = ({ overLimit: { amount, balance, creditLimit } }) => {
  const { t } = useTranslation();
  const { money } = useFormat();

  return (
    <Banner
      tone="caution"
      icon="notebook-outline"
      title={[t('credit.till.overLimit'), useCartAccount()?.fullName].filter(Boolean).join(' · ')}
      message={t('credit.till.wouldOwe', {
        amount: money(amount),
        balance: money(balance),
        limit: money(creditLimit),
      })}
    />
  );
};

export default OverLimitBanner;
