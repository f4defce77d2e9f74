import { Refusal } from '@ambervial/domain/errors';
import { useState } from 'react';
import { useMakeSaleMutation } from '../../../api/sales';
import { useDevice } from '../../../hooks/useDevice';
import { useSession } from '../../../hooks/useSession';
import { toastError } from '../../../utils/toast';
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
    : { lines: lines.map(({ productId, qty, scanned }) => ({ productId, qty, scanned })) }),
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
  const { network } = useDevice();
  const { saveNow } = useSession();
  const { cart, totals, till } = useTill();
  const [makeSale] = useMakeSaleMutation();
  const [isSending, setSending] = useState(false);

  const send = async (payments, signOff) => {
    const sale = {
      ...saleOf(cart),
      ...signOff,
      payments,
      expectedTotal: totals.total,
      position: await position(),
    };
    if (!network.isOnline()) {
      throw new Refusal('common.offline');
    }
    setSending(true);
    try {
      till.change(cart, { sentPayments: payments });
      await saveNow();
      const sold = await makeSale(sale).unwrap();
      till.close(cart);
      onSold(sold);
    } catch (error) {
      if (REFUSALS.includes(error.status)) {
        till.change(cart, { sentPayments: undefined });
      }
      if (error.code !== 'sales.priceChanged') {
        throw error;
      }
      till.change(cart, { lines: repriced(cart, error.lines) });
      toastError(error);
    } finally {
      setSending(false);
    }
  };
  return [send, isSending];
};
