import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space, typography } from '../../styles/theme';
import BareInput from '../controls/BareInput';
import IconButton from '../controls/IconButton';
import Icon from '../display/Icon';
import Text from '../display/Text';
import InputFrame from './InputFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  text: {},
  long: { multiline: true },
  code: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  password: { ...VERBATIM, secureTextEntry: true },
  pin: { inputMode: 'numeric', autoComplete: 'off', secureTextEntry: true },
};

/** `kind` picks the keypad, and `suffix` shows a unit. */
const TextInput = ({
  label,
  value,
  onChange,
  error,
  hint,
  kind = 'text',
  icon,
  suffix,
  onFocus,
  onBlur,
  ...props
}) => {
  const { t } = useTranslation();
  const [hasFocus, setFocus] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const endsFrame = !suffix && kind !== 'password';

  const enter = event => {
    setFocus(true);
    onFocus?.(event);
  };
  const leave = () => {
    setFocus(false);
    onBlur?.();
  };

  return (
    <InputFrame {...{ label, error, hint, hasFocus }}>
      {icon && <Icon name={icon} tone="muted" />}
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={enter}
        onBlur={leave}
        placeholderTextColor={colors.muted}
        style={[styles.input, kind === 'long' && styles.long, endsFrame && styles.last]}
        {...KINDS[kind]}
        {...(isRevealed && { secureTextEntry: false })}
        {...props}
      />
      {suffix && (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {kind === 'password' && (
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          tone="muted"
          label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setRevealed(!isRevealed)}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  long: { minHeight: 96, paddingVertical: space(4), textAlignVertical: 'top' },
  last: { marginRight: space(2) },
  suffix: { flexShrink: 0, paddingRight: space(3) },
});

export default TextInput;
