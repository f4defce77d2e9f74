import { Pressable, StyleSheet } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';

/** Whatever can be tapped: it has a role, and shows that it was pressed. */
const Touchable = ({ role = 'button', label, style, disabled, onPress, ...props }) => {
  const { isLocked, noteActivity } = useIdleLock();
  // A screen reader or a keyboard presses without a touch.
  const press = event => {
    noteActivity();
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
