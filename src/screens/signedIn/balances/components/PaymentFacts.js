import { useTranslation } from 'react-i18next';
import { DetailRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const PaymentFacts = ({ payment }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Text variant="figure">{format.money(payment.amount)}</Text>
      <DetailRow label={t('finance.field.method')} value={t(`terms.method.${payment.method}`)} />
      <DetailRow label={t('finance.paidOn')} value={format.date(payment.businessDate)} />
      <DetailRow label={t('finance.field.staffName')} value={payment.staffName} />
      {payment.note && <DetailRow label={t('finance.field.note')} value={payment.note} />}
    </>
  );
};

export default PaymentFacts;
