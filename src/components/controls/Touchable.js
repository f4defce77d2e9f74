import { Pressable, StyleSheet } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';
import { lastTap } from './lastTap';

/**
 * Whatever can be tapped: it has a role, and shows that it was pressed.
 * A double tap does one thing, unless its first tap is on a control that `repeats`, such as +.
 */
const Touchable = ({ role = 'button', label, style, disabled, repeats, onPress, ...props }) => {
  const { isLocked, noteActivity } = useIdleLock();
  const press = event => {
    // A screen reader or a keyboard presses without a touch.
    noteActivity();
    // On a busy tablet the second tap can land before the TapShield is drawn.
    if (lastTap.isNear(event?.nativeEvent)) {
      return;
    }
    if (!repeats) {
      lastTap.note(event?.nativeEvent);
    }
    onPress?.(event);
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={isLocked ? undefined : press}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
