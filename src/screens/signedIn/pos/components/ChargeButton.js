import { paymentsOf } from '@ambervial/domain/sales/cart';
import { dueBy, payableWith } from '@ambervial/domain/sales/cashRounding';
import { isPaidUp } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useBill } from '../useBill';
import { useOpenCart } from '../useOpenCart';
import { methodAfter } from '../usePaymentForm';

const ChargeButton = ({ isUnanswered, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart } = useOpenCart();
  const { bill } = useBill();
  const payments = paymentsOf(cart);
  const due = dueBy(methodAfter(payments, cart.method), bill, payments);
  const label = isPaidUp(payableWith(bill, payments), payments)
    ? t('pos.finish')
    : t('pos.charge', { total: format.money(due) });

  return <Button large grow label={isUnanswered ? t('common.retry') : label} {...props} />;
};

export default ChargeButton;
