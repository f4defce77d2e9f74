import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii } from '../../styles/theme';
import CrowdedContext from '../layout/CrowdedContext';
import Button from './Button';
import IconButton from './IconButton';

/** A button for a title or filter bar, which shrinks to its icon at phone width. A secondary one does so in a crowded bar too. */
const ToolButton = ({ kind = 'secondary', ...props }) => {
  const givesWay = useContext(CrowdedContext) && kind === 'secondary';

  return useLayout().isPhone || givesWay ? (
    <IconButton raised style={styles[kind]} {...props} />
  ) : (
    <Button kind={kind} {...props} />
  );
};

const styles = StyleSheet.create({
  primary: { borderRadius: radii.card, backgroundColor: colors.brand },
  secondary: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.fieldBorder },
});

export default ToolButton;
