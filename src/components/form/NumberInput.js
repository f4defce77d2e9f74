import { toPlainNumber, toTypedNumber } from '@ambervial/domain/numbers/typedNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextInput from './TextInput';

/** Shows and reads a number in the user's language, while its `value` is a plain one. An amount gives its currency's `places`. */
const NumberInput = ({ value, onChange, places, ...props }) => {
  const language = useTranslation().i18n.resolvedLanguage;
  const [entry, setEntry] = useState();

  const type = typed => {
    const plain = toPlainNumber(typed, { language, places });
    setEntry({ typed, plain });
    onChange(plain);
  };

  return (
    <TextInput
      kind="decimal"
      value={entry && entry.plain === value ? entry.typed : toTypedNumber(value, language, places)}
      onChange={type}
      {...props}
    />
  );
};

export default NumberInput;
