import { LIMITS } from '@ambervial/domain/limits';
import { toPlainNumber } from '@ambervial/domain/numbers/typedNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, TOUCH_TARGET, typography } from '../../styles/theme';
import Row from '../layout/Row';
import BareInput from './BareInput';
import IconButton from './IconButton';

const DIGIT_WIDTH = 11;

/** A whole number to step or type. `name` says what is counted. A typed number below one waits for the field to be left, and a fraction is dropped. */
const Stepper = ({ ref, name, value, onChange, min = 0, max = LIMITS.quantity }) => {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [unfinished, setUnfinished] = useState(null);
  const shown = unfinished ?? String(value);

  const least = Math.max(min, 1);
  const read = typed => Number(toPlainNumber(typed, { language: i18n.resolvedLanguage }));

  const type = typed => {
    const count = read(typed);
    const isUsable = Number.isInteger(count) && count >= least;
    // A mark stays in the field, or "1.5" would become 15.
    setUnfinished(isUsable && /^\d+$/.test(typed) ? null : typed);
    if (isUsable) {
      onChange(Math.min(count, max));
    }
  };
  const leave = () => {
    setUnfinished(null);
    if (unfinished && read(unfinished) < least) {
      onChange(min);
    }
  };

  return (
    <Row gap={0} style={styles.frame}>
      <IconButton
        repeats={value > 1}
        icon="remove"
        label={t('common.fewer', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <BareInput
        ref={ref}
        aria-label={t('common.quantityOf', { name })}
        inputMode="numeric"
        selectTextOnFocus
        value={shown}
        onChangeText={type}
        onBlur={leave}
        style={[styles.input, { width: Math.max(shown.length, 2.5) * DIGIT_WIDTH * fontScale }]}
      />
      <IconButton
        repeats
        icon="add"
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.heading,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
});

export default Stepper;
