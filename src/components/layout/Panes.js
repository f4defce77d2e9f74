import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import Column from './Column';

/**
 * Children side by side in landscape, sharing the width by `weights`, and stacked in portrait.
 * `compact` ones, such as two fields, stack only at phone width.
 */
const Panes = ({ weights = [], compact, gap = compact ? 4 : 6, children }) => {
  const { isWide, isPhone } = useLayout();
  const abreast = compact ? !isPhone : isWide;

  return (
    <Column gap={gap} style={abreast && styles.abreast}>
      {Children.toArray(children).map((child, index) => (
        <Column key={child.key} style={abreast && { flex: weights[index] ?? 1 }}>
          {child}
        </Column>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row' },
});

export default Panes;
