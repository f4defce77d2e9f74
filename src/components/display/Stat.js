import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../styles/theme';
import Text from './Text';

/** A labelled figure on a grey tile. Several share `Tiles` inside a Card. */
const Stat = ({ label, value, tone }) => (
  <View accessible style={styles.tile}>
    <Text variant="secondary">{label}</Text>
    <Text variant="title" tone={tone}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 80,
    padding: space(2.5),
    borderRadius: radii.chip,
    backgroundColor: colors.page,
  },
});

export default Stat;
