import { StyleSheet } from 'react-native';
import IconTile from '../display/IconTile';
import Text from '../display/Text';
import Column from '../layout/Column';

const EmptyState = ({ icon = 'inbox', tone, title, message, action }) => (
  <Column align="center" justify="center" padding={6} style={styles.state}>
    <IconTile icon={icon} tone={tone} size={72} />
    <Text variant="heading" align="center" style={styles.words}>
      {title}
    </Text>
    {message && (
      <Text tone="muted" align="center" style={styles.words}>
        {message}
      </Text>
    )}
    {action}
  </Column>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  words: { maxWidth: 420 },
});

export default EmptyState;
