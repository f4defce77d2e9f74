import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii } from '../../styles/theme';
import Button from './Button';
import IconButton from './IconButton';

/** A button for a title or filter bar, which shrinks to its icon at phone width, or when the bar is `crowded`. */
const ToolButton = ({ kind = 'secondary', crowded, ...props }) =>
  useLayout().isPhone || crowded ? (
    <IconButton raised style={styles[kind]} {...props} />
  ) : (
    <Button kind={kind} {...props} />
  );

const styles = StyleSheet.create({
  primary: { borderRadius: radii.card, backgroundColor: colors.brand },
  secondary: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.fieldBorder },
});

export default ToolButton;
