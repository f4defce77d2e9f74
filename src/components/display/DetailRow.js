import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import Text from './Text';

/** A label at the left and its value at the right. */
const DetailRow = ({ label, value, bold, tone }) => (
  <Row accessible justify="space-between" align="flex-start" gap={4}>
    <Text tone={bold ? tone : 'muted'} bold={bold} style={styles.label}>
      {label}
    </Text>
    <Text align="right" tone={tone} bold={bold}>
      {value ?? '–'}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '65%' },
});

export default DetailRow;
