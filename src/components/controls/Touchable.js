import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: it has a role, and shows that it was pressed. */
const Touchable = ({ role = 'button', label, style, disabled, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
