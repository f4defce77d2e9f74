import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** Levels a button with the field beside it, which is taller and may have a note underneath. */
const BesideField = ({ children }) => <View style={styles.level}>{children}</View>;

const styles = StyleSheet.create({
  level: { alignItems: 'flex-start', maxWidth: '100%', paddingTop: space(1) },
});

export default BesideField;
