import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { colors, radii, TOUCH_TARGET, typography } from '../../styles/theme';
import Row from '../layout/Row';
import IconButton from './IconButton';

const DIGIT_WIDTH = 11;

/** A whole number to step or type. `name` says what is counted. A typed number below one waits for the field to be left. */
const Stepper = ({ name, value, onChange, min = 0, max = LIMITS.quantity }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [unfinished, setUnfinished] = useState(null);
  const shown = unfinished ?? String(value);

  const type = typed => {
    const digits = typed.replace(/\D/g, '');
    const isUsable = Number(digits) >= Math.max(min, 1);
    setUnfinished(isUsable ? null : digits);
    if (isUsable) {
      onChange(Math.min(Number(digits), max));
    }
  };
  const leave = () => {
    setUnfinished(null);
    if (unfinished) {
      onChange(min);
    }
  };

  return (
    <Row gap={0} style={styles.frame}>
      <IconButton
        icon="remove"
        label={t('common.fewer', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <TextInput
        aria-label={t('common.quantityOf', { name })}
        inputMode="numeric"
        selectTextOnFocus
        value={shown}
        onChangeText={type}
        onBlur={leave}
        style={[styles.input, { width: Math.max(shown.length, 2.5) * DIGIT_WIDTH * fontScale }]}
      />
      <IconButton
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
