import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/theme';
import { LABEL_RISE } from './InputFrame';

/** Levels a button with the field beside it, which is taller and may have a note underneath. */
const BesideField = ({ children }) => {
  // Large text lowers a field's frame and pads it, each by as much as its label's rise grows.
  const growth = useLayout().scaled(LABEL_RISE) - LABEL_RISE;

  return <View style={[styles.level, { marginTop: 2 * growth }]}>{children}</View>;
};

const styles = StyleSheet.create({
  level: { alignItems: 'flex-start', maxWidth: '100%', paddingTop: space(1) },
});

export default BesideField;
