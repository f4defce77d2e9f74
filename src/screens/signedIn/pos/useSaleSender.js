import { useState } from 'react';
import { useMakeSaleMutation } from '../../../api/sales';
import { useSession } from '../../../hooks/useSession';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toastError } from '../../../utils/toast';
import { totalsOf } from './useOpenCart';
import { useTill } from './useTill';

// The server looks the id up before it gives these, so they prove that nothing was sold.
const REFUSALS = [404, 409, 422];

const saleOf = ({ id, branchId, order, lines, discount, discountPercent }) => ({
  id,
  branchId,
  discount,
  discountPercent,
  ...(order
    ? { orderId: order.id }
    : { lines: lines.map(({ productId, qty }) => ({ productId, qty })) }),
  scanned: lines.flatMap(({ productId, scanned = [] }) =>
    scanned.map(pack => ({ ...pack, productId })),
  ),
});

const repriced = (cart, lines) =>
  lines.map(line => ({
    ...cart.lines.find(({ productId }) => productId === line.productId),
    ...line,
  }));

/**
 * Gives `[send, isSending]` for the open cart. Until the server has answered, the cart stays as it was sent,
 * on the device too, so that sending it again finds the first sale rather than making another.
 */
export const useSaleSender = ({ position, onSold }) => {
  const { saveNow } = useSession();
  const { currency } = useWorkspace().tenant;
  const till = useTill();
  const [makeSale] = useMakeSaleMutation();
  const [isSending, setSending] = useState(false);

  const send = async (payments, signOff) => {
    const cart = till.openCart();
    const sale = {
      ...saleOf(cart),
      ...signOff,
      payments,
      expectedTotal: totalsOf(cart, currency).total,
      position: await position(),
    };
    setSending(true);
    try {
      till.change(cart, { sentPayments: payments });
      await saveNow();
      const sold = await makeSale(sale).unwrap();
      till.close(cart);
      onSold(sold);
    } catch (error) {
      if (error.code === 'sales.priceChanged') {
        till.change(cart, { sentPayments: undefined, lines: repriced(cart, error.lines) });
      } else if (REFUSALS.includes(error.status)) {
        till.change(cart, { sentPayments: undefined });
        throw error;
      }
      // The payment dialog closes, so that the cart can show its new total or offer another try.
      toastError(error);
    } finally {
      setSending(false);
    }
  };
  return [send, isSending];
};
