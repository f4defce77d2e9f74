import { isReceiptCode } from '@ambervial/domain/sales/receiptCode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanButton, SearchBar } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useStrayScans } from '../../../../hooks/useStrayScans';
import { useOpenReceipt } from '../useOpenReceipt';

const RECEIPT_NO = /[1-9]\d{0,8}/;
const START_OF_CODE = /^(\]|RC?$|RCT)/i;

/** Its `value` is a typed receipt number. A scanned receipt opens at once. */
const ReceiptSearch = ({ value, onChange }) => {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [open] = useAction(useOpenReceipt());
  useStrayScans(open);

  const type = text => {
    // A scanner types after whatever number is still there.
    const afterNumber = text.replace(/^\d+/, '');
    const isCode = START_OF_CODE.test(afterNumber);
    setCode(isCode ? afterNumber : '');
    onChange(isCode ? '' : (text.match(RECEIPT_NO)?.[0] ?? ''));
  };
  const submit = ({ nativeEvent: { text } }) => {
    if (isReceiptCode(text)) {
      setCode('');
      open(text);
    }
  };

  return (
    <SearchBar
      label={t('pos.history.search')}
      inputMode="numeric"
      value={code || value}
      onChange={type}
      onSubmitEditing={submit}
    >
      <ScanButton onScan={open} />
    </SearchBar>
  );
};

export default ReceiptSearch;
