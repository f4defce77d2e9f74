import { StyleSheet } from 'react-native';
import { Column, Panes, Row, Scroll } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';

/** The patient stands beside the work in landscape and above it in portrait. The `bar` is always in view. */
const DispenseLayout = ({ patient, medicines, label, bar, isFrozen, children }) => {
  const { isWide, scaled } = useLayout();

  return (
    <Row grow gap={4} align="stretch">
      {isWide && (
        <Scroll gap={3} style={[styles.side, { width: scaled(300) }]}>
          {patient}
          {medicines}
          {label}
        </Scroll>
      )}
      <Column grow>
        <Scroll gap={3}>
          {!isWide && patient}
          <Column style={isFrozen && styles.frozen}>{children}</Column>
          {!isWide && (
            <Panes compact gap={3}>
              {medicines}
              {label}
            </Panes>
          )}
        </Scroll>
        {bar}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0 },
  frozen: { pointerEvents: 'none' },
});

export default DispenseLayout;
