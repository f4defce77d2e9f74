import { isOnlyACode } from '@ambervial/domain/sales/typedCodes';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Column, ScanButton, SearchBar } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useSearch } from '../../../../hooks/useSearch';
import ProductShelf from './ProductShelf';

// A tablet's text field reports no arrow keys. This one is on the keypad too, and begins no name or barcode.
const LEAVE_KEY = '/';

const startsACode = text => /^\d+$/.test(text) || isOnlyACode(text);

/** Finds products by scan, search or tap. In the empty field, Enter calls `onFinish` and a slash `onLeave`. */
const ProductFinder = ({ searchRef, adder, catalogue, notice, onFinish, onLeave }) => {
  const { t } = useTranslation();
  const [q, { value, onChange: setText }] = useSearch();
  const quietFocus = useQuietFocus();
  const [finish] = useAction(onFinish);
  const refocus = () => searchRef.current?.focus();

  const pick = useLatestCallback((product, { isUnchecked }) => {
    if (isUnchecked ? adder.addUnchecked(product) : adder.add(product)) {
      setText('');
    }
    refocus();
  });
  const scan = code => {
    setText('');
    adder.addByCode(code);
  };
  const scanByCamera = useLatestCallback(code => adder.addByCode(code).then(refocus));

  const submit = async ({ nativeEvent }) => {
    const text = nativeEvent.text.trim();
    if (isOnlyACode(text)) {
      scan(text);
    } else if (text) {
      const isAdded = await adder.addByCode(text, { mayBeName: true });
      setText(typed => (isAdded && typed.trim() === text ? '' : typed));
    } else if (!adder.isLookingUp()) {
      finish();
    }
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
        onScan={(code, typed) => scan(startsACode(typed) ? typed + code : code)}
        {...quietFocus}
      >
        <ScanButton onScan={scanByCamera} />
      </SearchBar>
      {notice}
      <ProductShelf
        // Searching for half a barcode would only make the shelf flicker.
        q={startsACode(value) || startsACode(q) ? undefined : q}
        catalogue={catalogue}
        onPick={pick}
      />
    </Column>
  );
};

export default ProductFinder;
