import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** Stacks its children. `gap` and `padding` count steps of spacing, and `grow` takes the spare room. */
const Column = ({ gap = 3, padding, align, justify, grow, style, ...props }) => (
  <View
    style={[
      {
        gap: space(gap),
        padding: padding ? space(padding) : undefined,
        alignItems: align,
        justifyContent: justify,
      },
      grow && styles.grow,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
});

export default Column;
