import { Refusal } from '@ambervial/domain/errors';
import { placeScan } from '@ambervial/domain/prescriptions/placeScan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useStrayScans } from '../../../hooks/useStrayScans';
import { useScanner } from '../pos/useScanner';

/**
 * Checks scanned packs against the `lines`. A `refusal` stays until it is dismissed, since a pharmacist looks at the
 * packs and not at the screen. It has `add` if the pack may join as a line of its own.
 */
export const usePackScans = ({ lines, otherItems, isNewPaper, isFrozen }) => {
  const { t } = useTranslation();
  const read = useScanner();
  const [refusal, setRefusal] = useState();
  const [lookUps, setLookUps] = useState(0);

  const place = useLatestCallback((product, pack) => {
    const { line, mayBeNext, isListed, refusal: cause } = placeScan(lines.current(), product);
    const onFile = otherItems.find(item => item.productId === product.id);
    const add = () =>
      isNewPaper ? lines.addNew(product, [pack]) : lines.addRepeat(onFile, [pack]);

    if (line) {
      lines.supplyFrom(line, product, pack);
    } else if (isNewPaper && mayBeNext) {
      add();
    } else {
      setRefusal({
        message: t(cause.code, cause.values),
        add: !isListed && (isNewPaper || onFile) && add,
      });
    }
  });

  const scan = async code => {
    setLookUps(count => count + 1);
    try {
      if (isFrozen) {
        throw new Refusal('dispensing.scan.tooLate');
      }
      const { product, pack } = await read(code);
      if (!product) {
        throw new Refusal('sales.unknownBarcode', { code });
      }
      place(product, { ...pack, productId: product.id });
    } catch (error) {
      setRefusal({
        message: error instanceof Refusal ? t(error.code, error.values) : error.message,
      });
    } finally {
      setLookUps(count => count - 1);
    }
  };
  useStrayScans(scan);

  return {
    scan,
    refusal,
    isClear: !refusal && lookUps === 0,
    dismiss: () => setRefusal(undefined),
  };
};
