import { Refusal } from '@ambervial/domain/errors';
import { neverSupplied } from '@ambervial/domain/register/corrections';
import { payBack } from '@ambervial/domain/sales/payBack';
import { priceRefund } from '@ambervial/domain/sales/priceRefund';
import { useSaleQuery } from '../../../api/sales';
import { useWorkspace } from '../../../hooks/useWorkspace';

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
export const usePaymentsBack = ({ saleId, productId }, units) => {
  const { currency } = useWorkspace().tenant;
  const isRefund = Boolean(saleId) && units > 0;
  const { currentData: sale } = useSaleQuery(saleId, { skip: !isRefund });
  return isRefund && sale ? paymentsBack(sale, productId, units, currency) : [];
};
