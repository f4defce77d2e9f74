import { Refusal } from '@ambervial/domain/errors';
import { isOrderCode, orderNumberIn } from '@ambervial/domain/labels/orderCode';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { isReceiptCode } from '@ambervial/domain/sales/receiptCode';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { toast } from '../../../utils/toast';
import { useOpenOrder } from './useOpenOrder';
import { useOpenReceipt } from './useOpenReceipt';
import { useScanner } from './useScanner';
import { useTill } from './useTill';

/** Adds to the open cart by product or by code, or opens a label's order or a receipt. While a dialog hides the cart, toasts say what happened. */
export const useProductAdder = ({ isCartHidden }) => {
  const { t } = useTranslation();
  const till = useTill();
  const read = useScanner();
  const openOrder = useOpenOrder();
  const openReceipt = useOpenReceipt();
  const lookUps = useRef(0);
  // A refusal outlasts the scans that follow it, since a cashier looks at the packs and not at the screen.
  const [refusal, setRefusal] = useState();

  const toastIfHidden = useLatestCallback((...news) => isCartHidden && toast(...news));
  const refuse = error => {
    const message = error instanceof Refusal ? t(error.code, error.values) : error.message;
    setRefusal({ message, shortId: error.code === 'stock.short' && error.details.productId });
    toastIfHidden(message, { isError: true });
    return false;
  };

  const add = (product, pack) => {
    try {
      till.add(product, pack);
      toastIfHidden(t('pos.added', { name: productLabel(product) }));
      return true;
    } catch (error) {
      return refuse(error);
    }
  };

  const addByCode = async (code, { mayBeName } = {}) => {
    lookUps.current += 1;
    try {
      if (isOrderCode(code)) {
        await openOrder({ number: orderNumberIn(code) });
        setRefusal(undefined);
        return true;
      }
      if (isReceiptCode(code)) {
        if (isCartHidden) {
          throw new Refusal('printing.scan.closeFirst');
        }
        await openReceipt(code);
        return true;
      }
      const { product, pack } = await read(code);
      if (!product && !mayBeName) {
        throw new Refusal('sales.unknownBarcode', { code });
      }
      return Boolean(product) && add(product, pack);
    } catch (error) {
      return refuse(error);
    } finally {
      lookUps.current -= 1;
    }
  };

  return {
    add,
    addByCode,
    isLookingUp: () => lookUps.current > 0,
    refusal,
    dismissRefusal: () => setRefusal(undefined),
  };
};
