import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePrinter } from '../../hooks/usePrinter';
import { selectPrintStatus } from '../../redux/printActions';
import Button from './Button';
import IconButton from './IconButton';
import ShareButton from './ShareButton';

/** Shares a receipt, which is a paper as `usePrinter` takes it. On a tablet with a printer, printing comes first. */
const ReceiptButtons = ({ receipt }) => {
  const { t } = useTranslation();
  const { printer, print } = usePrinter('receipt');
  const status = useSelector(state => selectPrintStatus(state, receipt));

  return (
    <>
      {printer && (
        <Button
          kind="secondary"
          icon="printer"
          label={t(status === 'sent' ? 'printing.printAgain' : 'printing.print')}
          busy={status === 'sending'}
          onPress={() => print(receipt)}
        />
      )}
      <ShareButton
        as={printer ? IconButton : Button}
        format="pdf"
        url={receipt.url}
        fileName={receipt.name}
      />
    </>
  );
};

export default ReceiptButtons;
