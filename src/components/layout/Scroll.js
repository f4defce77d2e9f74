import { ScrollView, StyleSheet } from 'react-native';
import { SHRINKS_FIRST, space } from '../../styles/theme';

/** A scrolling Column that a keyboard can reach, and whose buttons work while the on-screen one is up. */
const Scroll = ({ gap = 4, padding, style, contentStyle, ...props }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    style={[SHRINKS_FIRST, style]}
    contentContainerStyle={[
      styles.content,
      { gap: space(gap), padding: padding && space(padding) },
      contentStyle,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default Scroll;
