import { allowsStep } from '@ambervial/domain/procurement/purchaseOrders';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';

/** Says that an order changed under its open form, and offers a way on if it still allows the form's `step`. */
const OrderChangedNotice = ({ order, step, message, actionLabel, onPress }) => {
  const { t } = useTranslation();
  const mayGoOn = allowsStep(order, step);
  const status = t(`procurement.status.${order.status}`);

  // A form that is sliding away has made the change itself.
  return (
    useIsFocused() && (
      <Banner
        tone="caution"
        title={t('procurement.meanwhile.title')}
        message={mayGoOn ? message : t('procurement.meanwhile.tooLate', { status })}
        action={mayGoOn && <Button kind="secondary" label={actionLabel} onPress={onPress} />}
      />
    )
  );
};

export default OrderChangedNotice;
