import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { space } from '../../../../styles/theme';

/** Fields that share a line by their least `widths`. Where room is short, all but the first move under it. */
const FieldRow = ({ widths, children }) => {
  const { scaled } = useLayout();
  const share = width => ({ flexGrow: width, flexShrink: 1, flexBasis: scaled(width) });
  const [first, ...others] = Children.toArray(children).map((child, index) => (
    <Column key={child.key} style={share(widths[index])}>
      {child}
    </Column>
  ));
  const othersWidth = widths.slice(1).reduce((sum, width) => sum + space(3) + width);

  return (
    <Row wrap align="flex-start" style={styles.lines}>
      {first}
      <Row wrap align="flex-start" style={[styles.lines, share(othersWidth)]}>
        {others}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  lines: { rowGap: space(5) },
});

export default FieldRow;
