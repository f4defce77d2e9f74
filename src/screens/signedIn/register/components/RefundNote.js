import { Refusal } from '@ambervial/domain/errors';
import { neverSupplied } from '@ambervial/domain/register/corrections';
import { payBack } from '@ambervial/domain/sales/payBack';
import { priceRefund } from '@ambervial/domain/sales/priceRefund';
import { useTranslation } from 'react-i18next';
import { useSaleQuery } from '../../../../api/sales';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const paymentsBack = (sale, productId, units, currency) => {
  try {
    const priced = priceRefund(sale, [neverSupplied(sale, productId, units)], currency);
    return payBack(sale, priced, currency).payments;
  } catch (error) {
    // The form shows the refusal when it is sent.
    if (error instanceof Refusal) {
      return [];
    }
    throw error;
  }
};

/** What the patient gets back when a supply is lowered by so many `units`. */
const RefundNote = ({ entry, units }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const { currentData: sale } = useSaleQuery(entry.saleId);
  const payments = sale ? paymentsBack(sale, entry.productId, units, currency) : [];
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
