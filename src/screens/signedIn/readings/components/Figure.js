import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../../components';

/** A large value with a small caption on the same line. */
const Figure = ({ value, caption, variant = 'figure' }) => (
  <Row wrap gap={1.5} align="baseline" style={styles.line}>
    <Text variant={variant}>{value}</Text>
    {caption && <Text variant="secondary">{caption}</Text>}
  </Row>
);

const styles = StyleSheet.create({
  line: { rowGap: 0 },
});

export default Figure;
