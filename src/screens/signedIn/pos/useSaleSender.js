import { askedFor } from '@ambervial/domain/sales/askedFor';
import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { discountOf } from '@ambervial/domain/sales/discountOf';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { packsOf } from '@ambervial/domain/sales/scannedPacks';
import { useState } from 'react';
import { useMakeSaleMutation } from '../../../api/sales';
import { useSession } from '../../../hooks/useSession';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toastError } from '../../../utils/toast';
import { totalsOf } from './useOpenCart';
import { useTill } from './useTill';

// The server looks the id up before it gives these, so they prove that no earlier try sold anything.
const REFUSALS = [404, 409, 422];
const SIGN_OFF_REFUSAL =
  /^sales\.(needsApproval|needsReference|notAnApprover|wrongPin)|^checks\.refusal\.needsReason/;

const isUnsold = (cart, { status }) =>
  REFUSALS.includes(status) || (!cart.sentPayments && status < 500);

const saleOf = ({ id, branchId, order, patient, collector, lines }) => ({
  id,
  branchId,
  patientId: patient?.id,
  ...collector,
  ...(order ? { orderId: order.id } : { lines: lines.map(askedFor) }),
  scanned: lines.flatMap(line =>
    packsOf(line).map(pack => ({ ...pack, productId: line.productId })),
  ),
});

const repriced = (cart, lines) =>
  lines.map(line => ({
    ...cart.lines.find(({ productId }) => productId === line.productId),
    ...line,
  }));

const markedShort = ({ lines }, { productId }) =>
  lines.map(line => ({ ...line, isShort: line.productId === productId }));

/**
 * Gives `[send, isSending]` for the open cart. Until the server has answered, the cart stays as it was sent,
 * on the device too, so that sending it again finds the first sale rather than making another.
 * Whatever the answer, it keeps its payments until it is sold.
 */
export const useSaleSender = ({ position, signOffOf, onSold, onSignOffDue, onBackToCart }) => {
  const { saveNow } = useSession();
  const { currency } = useWorkspace().tenant;
  const till = useTill();
  const [makeSale] = useMakeSaleMutation();
  const [isSending, setSending] = useState(false);

  const handleFailure = (cart, error) => {
    if (isUnsold(cart, error)) {
      till.change(cart, { sentPayments: undefined });
    }
    if (error.code === 'stock.short') {
      till.change(cart, { lines: markedShort(cart, error) });
    }
    if (error.code === 'register.refusal.needsCollector') {
      till.change(cart, { order: { ...cart.order, asksCollector: true } });
    }
    if (error.overLimit) {
      till.change(cart, { overLimit: { ...error.overLimit, patientId: patientIdOf(cart) } });
    }
    if (SIGN_OFF_REFUSAL.test(error.code)) {
      signOffOf(cart).forget();
      onSignOffDue();
    } else if (error.code === 'sales.priceChanged') {
      till.change(cart, { lines: repriced(cart, error.lines) });
      onBackToCart();
    } else if (error.code === 'pricing.changedAtTill') {
      till.change(cart, error.pricing);
      onBackToCart();
    } else if (isUnsold(cart, error)) {
      throw error;
    } else {
      onBackToCart();
    }
    toastError(error);
  };

  const send = async payments => {
    const cart = till.openCart();
    const signOff = signOffOf(cart);
    setSending(true);
    try {
      till.change(cart, { payments, sentPayments: payments });
      await saveNow();
      const sold = await makeSale({
        ...saleOf(cart),
        ...discountOf(cart, currency),
        ...signOff.fields,
        withinLimit: !signOff.overLimit,
        payments: payments.concat(cart.insurerPayment ?? []),
        uncovered: cart.insurerPayment && cart.uncovered,
        expectedTotal: totalsOf(cart, currency).total,
        expectedPricing: pricingOf(cart),
        position: await position(),
      }).unwrap();
      till.close(cart);
      signOff.forget();
      onSold(sold);
    } catch (error) {
      handleFailure(cart, error);
    } finally {
      setSending(false);
    }
  };
  return [send, isSending];
};
