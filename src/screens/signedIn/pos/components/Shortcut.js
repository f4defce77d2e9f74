import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../../components';
import { colors, radii, space } from '../../../../styles/theme';

/** A likely figure that answers a dialog with one tap. */
const Shortcut = ({ label, note, onPress }) => (
  <Touchable style={styles.shortcut} onPress={onPress}>
    <Text variant="heading">{label}</Text>
    <Text variant="secondary">{note}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 108,
    padding: space(2.5),
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
  },
});

export default Shortcut;
