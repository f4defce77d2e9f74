import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, radii, space } from '../../../../styles/theme';

const fitsFourAbreast = ({ label, note }) => label.length <= 10 && note.length <= 15;

/** Likely figures, each `{label, note, onPress}`, that answer a dialog with one tap. All are equally wide. */
const Shortcuts = ({ options }) => {
  const { isPhone } = useLayout();
  const most = !isPhone && options.every(fitsFourAbreast) ? 4 : 2;
  const width = `${100 / Math.min(most, options.length)}%`;

  return (
    <View style={styles.grid}>
      {options.map(({ label, note, onPress }) => (
        <View key={label} style={[styles.cell, { width }]}>
          <Touchable style={styles.shortcut} onPress={onPress}>
            <Text variant="heading" align="center">
              {label}
            </Text>
            <Text variant="secondary" align="center">
              {note}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(1) },
  cell: { padding: space(1) },
  shortcut: {
    flexGrow: 1,
    paddingHorizontal: space(1),
    paddingVertical: space(2.5),
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
  },
});

export default Shortcuts;
