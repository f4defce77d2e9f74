import { paymentsOf } from '@ambervial/domain/sales/cart';
import { isPaidUp, owedAfter } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenCart } from '../useOpenCart';

const ChargeButton = ({ isUnanswered, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, totals } = useOpenCart();
  const payments = paymentsOf(cart);
  const label = isPaidUp(totals.total, payments)
    ? t('pos.finish')
    : t('pos.charge', { total: format.money(owedAfter(totals.total, payments)) });

  return <Button large grow label={isUnanswered ? t('common.retry') : label} {...props} />;
};

export default ChargeButton;
