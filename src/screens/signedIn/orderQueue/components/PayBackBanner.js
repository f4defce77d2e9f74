import { useTranslation } from 'react-i18next';
import { usePayDeliveryBackMutation } from '../../../../api/orders';
import { Banner, Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const PayBackBanner = ({ order: { id, number, amount: owed, payments } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [payBack] = usePayDeliveryBackMutation();
  const amount = format.money(owed);
  const ways = payments.map(payment =>
    [t(`terms.method.${payment.method}`), format.money(payment.amount), payment.paymentRef]
      .filter(Boolean)
      .join(' · '),
  );

  return (
    <Banner
      tone="caution"
      title={t('pos.payment.payBack', { amount })}
      message={[t('orderQueue.failDelivery.paid', { number }), ...ways].join('\n')}
      action={
        <Button
          kind="secondary"
          label={t('pos.payment.paidBack', { amount })}
          onPress={() => payBack({ id, amount: owed }).unwrap()}
        />
      }
    />
  );
};

export default PayBackBanner;
