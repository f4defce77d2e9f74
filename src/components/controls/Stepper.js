import { LIMITS } from '@ambervial/domain/limits';
import { toPlainNumber } from '@ambervial/domain/numbers/typedNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { colors, radii, TOUCH_TARGET, typography } from '../../styles/theme';
import Row from '../layout/Row';
import BareInput from './BareInput';
import IconButton from './IconButton';
import { SCANNER_GAP_MS } from './useScanWatch';

const DIGIT_WIDTH = 11;
const MOST_DIGITS = String(LIMITS.quantity).length;

/**
 * A whole number to step or type. `name` says what is counted. A typed number below one waits for the field to be left,
 * and a fraction is dropped. Enter calls `onSubmit`, or `onScan` if it ends a scanned barcode.
 */
const Stepper = ({
  ref,
  name,
  value,
  onChange,
  onSubmit,
  onScan,
  min = 0,
  max = LIMITS.quantity,
}) => {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [unfinished, setUnfinished] = useState(null);
  const shown = unfinished ?? String(value);
  const digits = Math.min(Math.max(shown.length, 2.5), MOST_DIGITS);
  // Until the keys pause, they may be the start of a barcode.
  const changeAtPause = useDebouncedCallback(onChange, SCANNER_GAP_MS);
  const changeTyped = onScan ? changeAtPause : onChange;

  const least = Math.max(min, 1);
  const read = typed => Number(toPlainNumber(typed, { language: i18n.resolvedLanguage }));

  const type = typed => {
    const count = read(typed);
    const isUsable = Number.isInteger(count) && count >= least;
    // A mark stays in the field, or "1.5" would become 15. So does a barcode, until its Enter.
    setUnfinished(isUsable && !onScan && /^\d+$/.test(typed) ? null : typed);
    changeAtPause.cancel();
    if (isUsable) {
      changeTyped(Math.min(count, max));
    }
  };
  const finish = typed => {
    changeAtPause.flush();
    setUnfinished(null);
    if (typed && read(typed) < least) {
      onChange(min);
    }
  };
  const scan = (code, typed) => {
    finish(typed);
    onScan(code);
  };
  const step = by => {
    setUnfinished(null);
    onChange(value + by);
  };

  return (
    <Row gap={0} style={styles.frame}>
      <IconButton
        repeats={value > 1}
        icon="minus"
        label={t('common.fewer', { name })}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <BareInput
        ref={ref}
        aria-label={t('common.quantityOf', { name })}
        inputMode="numeric"
        selectTextOnFocus
        value={shown}
        onChangeText={type}
        onBlur={() => finish(unfinished)}
        onSubmitEditing={onSubmit}
        onScan={onScan && scan}
        style={[styles.input, { width: digits * DIGIT_WIDTH * fontScale }]}
      />
      <IconButton
        repeats
        icon="plus"
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => step(1)}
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
