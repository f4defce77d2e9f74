import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import Text from './Text';

/** A label at the left and its value at the right. For one that `isAmount`, the label wraps and the value stays whole. */
const DetailRow = ({ label, value, bold, tone, isAmount }) => (
  <Row accessible justify="space-between" align="flex-start" gap={4}>
    <Text tone={bold ? tone : 'muted'} bold={bold} style={!isAmount && styles.label}>
      {label}
    </Text>
    <Text align="right" tone={tone} bold={bold} style={isAmount && styles.amount}>
      {value ?? '–'}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '65%' },
  amount: { flexShrink: 0 },
});

export default DetailRow;
