import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import Text from '../display/Text';
import Column from './Column';
import Row from './Row';

/** Beside the title stands an `action`, or a `link`, which keeps the title level with its neighbours. */
const Section = ({ title, action, link, children, ...props }) => (
  <Column {...props}>
    <Row wrap justify="space-between">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
      {link && (
        <Row wrap style={styles.link}>
          {link}
        </Row>
      )}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  link: { marginVertical: -space(3) },
});

export default Section;
