import { Refusal } from '@ambervial/domain/errors';
import { isCodeOf, receiptNoIn } from '@ambervial/domain/sales/receiptCode';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { findSalesNumbered } from '../../../api/sales';

/** Gives the function that shows the receipt whose barcode was scanned, from any branch within reach. */
export const useOpenReceipt = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async code => {
    const receiptNo = receiptNoIn(code);
    if (!receiptNo) {
      throw new Refusal('printing.scan.notAReceipt');
    }
    const { items } = await dispatch(findSalesNumbered(receiptNo));
    const sale = items.find(listed => isCodeOf(listed, code));
    if (!sale) {
      throw new Refusal('printing.scan.fromElsewhere');
    }
    navigation.navigate('Receipt', { saleId: sale.id });
  };
};
