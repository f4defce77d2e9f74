import { Refusal } from '@ambervial/domain/errors';
import { isOrderCode, orderNumberIn } from '@ambervial/domain/labels/orderCode';
import { hasLots } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { readScan } from '@ambervial/domain/sales/readScan';
import { isReceiptCode } from '@ambervial/domain/sales/receiptCode';
import { dateIn } from '@ambervial/domain/time';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useOnline } from '../../../hooks/useOnline';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { newId } from '../../../utils/newId';
import { toast } from '../../../utils/toast';
import { useOpenOrder } from './useOpenOrder';
import { useOpenReceipt } from './useOpenReceipt';
import { useRefusals } from './useRefusals';
import { useScanChecks } from './useScanChecks';
import { useScanner } from './useScanner';
import { useTill } from './useTill';

/** Adds to the open cart by product or by code, or opens a label's order or a receipt. While a dialog hides the cart, toasts say what happened. */
export const useProductAdder = (catalogue, { isCartHidden }) => {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace().branch;
  const isOnline = useOnline();
  const till = useTill();
  const read = useScanner();
  const openOrder = useOpenOrder();
  const openReceipt = useOpenReceipt();
  const { refusals, note, dismiss } = useRefusals();
  const lookUps = useRef(0);

  const toastIfHidden = useLatestCallback((...news) => isCartHidden && toast(...news));
  const refuse = (error, how) => {
    toastIfHidden(note(error, how), { isError: true });
    return false;
  };
  const checks = useScanChecks(catalogue, {
    onRefusal: refusal => refuse(refusal, { wasInCart: true }),
  });

  const orRefuse =
    change =>
    (...given) => {
      try {
        change(...given);
        return true;
      } catch (error) {
        return refuse(error);
      }
    };
  const add = orRefuse((product, pack) => {
    till.add(product, pack);
    toastIfHidden(t('pos.added', { name: productLabel(product) }));
  });
  const addUnchecked = orRefuse((product, scan) => {
    till.addUnchecked(product, { ...scan, id: newId() }, dateIn(Date.now(), timeZone));
    checks.checkSoon();
  });

  const findOnTablet = code => {
    const { barcodes, printed } = readScan(code, dateIn(Date.now(), timeZone));
    const product = barcodes.map(catalogue.getState().copy.withBarcode).find(Boolean);
    return product && { product, pack: hasLots(product) ? printed : undefined };
  };

  const addProductByCode = async (code, mayBeName) => {
    // Just after a start, the stored catalogue may still be on its way in.
    if (!isOnline && !findOnTablet(code)) {
      await catalogue.whenRead();
    }
    // A scan that checks an order, or that changes what is being paid, waits for the server's word.
    const known = !isCartHidden && !till.openCart()?.order && findOnTablet(code);
    if (known) {
      return addUnchecked(known.product, { code, pack: known.pack });
    }
    if (mayBeName && !isOnline) {
      return false;
    }
    const { product, pack } = await read(code);
    if (!product && !mayBeName) {
      throw new Refusal('sales.unknownBarcode', { code });
    }
    return Boolean(product) && add(product, pack);
  };

  const addByCode = async (code, { mayBeName } = {}) => {
    lookUps.current += 1;
    try {
      if (isOrderCode(code)) {
        await openOrder({ number: orderNumberIn(code) });
        dismiss();
        return true;
      }
      if (isReceiptCode(code)) {
        if (isCartHidden) {
          throw new Refusal('printing.scan.closeFirst');
        }
        await openReceipt(code);
        return true;
      }
      return await addProductByCode(code, mayBeName);
    } catch (error) {
      return refuse(error);
    } finally {
      lookUps.current -= 1;
    }
  };

  return {
    add,
    addUnchecked: product => (till.openCart()?.order ? add(product) : addUnchecked(product)),
    addByCode,
    checkAll: checks.checkAll,
    isLookingUp: () => lookUps.current > 0,
    refusals,
    dismissRefusals: dismiss,
  };
};
