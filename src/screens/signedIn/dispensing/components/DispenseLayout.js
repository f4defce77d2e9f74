import { StyleSheet } from 'react-native';
import { Column, Panes, Row, Scroll } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';

/** The patient stands beside the work in landscape and above it in portrait. The `bar` is always in view. */
const DispenseLayout = ({ patient, medicines, label, bar, isFrozen, children }) => {
  const { isWide, scaled } = useLayout();

  return (
    <Row grow gap={4} align="stretch">
      {isWide && (
        <Column style={{ width: scaled(300) }}>
          <Scroll gap={3} style={styles.patient}>
            {patient}
            {medicines}
          </Scroll>
          {label && <Scroll style={styles.label}>{label}</Scroll>}
        </Column>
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
  patient: { flexGrow: 0 },
  label: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  frozen: { pointerEvents: 'none' },
});

export default DispenseLayout;
