import { Refusal } from '@ambervial/domain/errors';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Banner, Column, IconButton, ScanButton, SearchBar } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useSearch } from '../../../../hooks/useSearch';
import { useScanner } from '../useScanner';
import { useTill } from '../useTill';
import ProductShelf from './ProductShelf';

// No product's name has five digits in a row.
const LOOKS_SCANNED = /\d{5}/;
// Searching for half a barcode would only make the shelf flicker.
const SCAN_UNDER_WAY = /^\]|^\d+$|\d{5}/;
// A tablet's text field reports no arrow keys. This one is on the keypad too, and begins no name or barcode.
const LEAVE_KEY = '/';

/** Finds products by scan, search or tap. In the empty field, Enter calls `onFinish` and a slash `onLeave`. */
const ProductFinder = ({ searchRef, lastSaleId, onFinish, onLeave }) => {
  const { t } = useTranslation();
  const till = useTill();
  const [q, { value, onChange: setText }] = useSearch();
  const quietFocus = useQuietFocus();
  const read = useScanner();
  const [finish] = useAction(onFinish);
  const scansUnderWay = useRef(0);

  // A refusal outlasts the scans that follow it, since a cashier looks at the packs and not at the screen.
  const [refusal, setRefusal] = useState();
  useEffect(() => {
    if (lastSaleId) {
      setRefusal(undefined);
    }
  }, [lastSaleId]);

  const pick = useCallback(
    product => {
      try {
        till.add(product);
        setText('');
      } catch (error) {
        setRefusal(error);
      }
      searchRef.current.focus();
    },
    [till, setText, searchRef],
  );

  const scan = async (code, { mayBeName } = {}) => {
    scansUnderWay.current += 1;
    try {
      const { product, pack } = await read(code);
      if (product) {
        till.add(product, pack);
        if (mayBeName) {
          setText(typed => (typed.trim() === code ? '' : typed));
        }
      } else if (!mayBeName) {
        throw new Refusal('sales.unknownBarcode', { code });
      }
    } catch (error) {
      setRefusal(error);
    }
    scansUnderWay.current -= 1;
  };

  const submit = ({ nativeEvent }) => {
    const text = nativeEvent.text.trim();
    if (LOOKS_SCANNED.test(text)) {
      setText('');
      scan(text);
    } else if (text) {
      scan(text, { mayBeName: true });
    } else if (scansUnderWay.current === 0) {
      finish();
    }
  };

  const refocus = () => searchRef.current?.focus();
  const scanByCamera = useLatestCallback(code => scan(code).then(refocus));
  const dismiss = () => {
    setRefusal(undefined);
    refocus();
  };

  return (
    <Column grow>
      <SearchBar
        ref={searchRef}
        label={t('pos.search')}
        value={value}
        onChange={text => (text === LEAVE_KEY && !value ? onLeave() : setText(text))}
        submitBehavior="submit"
        onSubmitEditing={submit}
        {...quietFocus}
      >
        <ScanButton onScan={scanByCamera} />
      </SearchBar>
      {refusal && (
        <Banner
          tone="danger"
          title={t('pos.notAdded')}
          message={refusal instanceof Refusal ? t(refusal.code, refusal.values) : refusal.message}
          action={
            <IconButton icon="close" tone="danger" label={t('pos.dismiss')} onPress={dismiss} />
          }
        />
      )}
      <ProductShelf
        q={SCAN_UNDER_WAY.test(value) || SCAN_UNDER_WAY.test(q) ? undefined : q}
        onPick={pick}
      />
    </Column>
  );
};

export default ProductFinder;
