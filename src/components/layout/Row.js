import { StyleSheet } from 'react-native';
import Column from './Column';

/** A Column on its side, centred by default. */
const Row = ({ align = 'center', wrap, style, ...props }) => (
  <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});

export default Row;
