import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, radii, space, tones, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import StretchContext from '../layout/StretchContext';
import Touchable from './Touchable';

const TONE_OF_KIND = { primary: 'plain', secondary: 'plain', link: 'brand', danger: 'danger' };

/** When `onPress` returns a promise, the button spins, ignores further taps and shows any failure. */
const Button = ({
  label,
  accessibleName,
  onPress,
  kind = 'primary',
  icon,
  large,
  grow,
  busy,
  style,
  ...props
}) => {
  const [press, isRunning] = useAction(() => onPress());
  const isBusy = Boolean(busy || isRunning);
  const isStretched = useContext(StretchContext) && kind !== 'link';
  const tone = TONE_OF_KIND[kind];

  return (
    <Touchable
      label={accessibleName ?? label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : press}
      style={[
        styles.button,
        styles[kind],
        large && styles.large,
        (grow || isStretched) && styles.grow,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones[tone].color} />
      ) : (
        icon && <Icon name={icon} size={22} tone={tone} />
      )}
      <Text
        bold
        variant={large ? 'heading' : 'body'}
        tone={tone}
        align={kind === 'link' ? undefined : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space(5),
    paddingVertical: space(1),
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: tones.danger.color },
  link: { paddingHorizontal: 0 },
  large: { minHeight: 56 },
  grow: { flexGrow: 1 },
});

export default Button;
