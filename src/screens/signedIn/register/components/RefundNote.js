import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const RefundNote = ({ payments }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = payments.map(
    ({ method, amount }) => `${format.money(amount)} (${t(`terms.method.${method}`)})`,
  );

  return (
    payments.length > 0 && (
      <Banner
        icon="cash-refund"
        title={t('register.payBack', { amounts: amounts.join(', ') })}
        message={t('register.payBackHint')}
      />
    )
  );
};

export default RefundNote;
