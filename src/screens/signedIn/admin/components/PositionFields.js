import { readCoordinates } from '@ambervial/domain/admin/readCoordinates';
import { toTypedNumber } from '@ambervial/domain/numbers/typedNumbers';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Panes } from '../../../../components';

const NAMES = ['lat', 'lng'];

/** Either field takes one number or the pair. It shows the text as typed until it is left, as more digits may come. */
const PositionFields = ({ onChange }) => {
  const { t, i18n } = useTranslation();
  const [lat, lng] = useWatch({ name: NAMES });
  const [entry, setEntry] = useState();
  // A tap on the map replaces what was being typed.
  const isTyping = name =>
    entry?.name === name && entry.point.lat === lat && entry.point.lng === lng;

  const type = (name, typed) => {
    const before = isTyping(name) ? entry.before : { lat, lng };
    const point = { ...before, ...readCoordinates(typed, name) };
    setEntry({ name, typed, before, point });
    onChange(point);
  };

  return (
    <Panes compact>
      {NAMES.map(name => (
        // The decimal keypad of iOS has no minus sign.
        <Field
          key={name}
          name={name}
          kind="code"
          keyboardType="numbers-and-punctuation"
          label={t(`admin.branch.${name}`)}
          onChange={typed => type(name, typed)}
          onBlur={() => setEntry(undefined)}
          value={
            isTyping(name) ? entry.typed : toTypedNumber({ lat, lng }[name], i18n.resolvedLanguage)
          }
        />
      ))}
    </Panes>
  );
};

export default PositionFields;
