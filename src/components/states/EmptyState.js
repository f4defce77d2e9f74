import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import IconTile from '../display/IconTile';
import Text from '../display/Text';
import Column from '../layout/Column';

const EmptyState = ({ icon = 'inbox', tone, title, message, action }) => {
  const { scaled } = useLayout();
  const readingWidth = { maxWidth: scaled(420) };

  return (
    <Column align="center" justify="center" padding={6} style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="heading" align="center" style={readingWidth}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" align="center" style={readingWidth}>
          {message}
        </Text>
      )}
      {action}
    </Column>
  );
};

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});

export default EmptyState;
