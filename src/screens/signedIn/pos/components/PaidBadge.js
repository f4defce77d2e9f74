import { paidIn } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** Marks an unfinished sale for which money has been entered. */
const PaidBadge = ({ payments }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    payments.length > 0 && (
      <Badge
        tone="caution"
        label={t('pos.payment.paid', { amount: format.money(paidIn(payments)) })}
      />
    )
  );
};

export default PaidBadge;
