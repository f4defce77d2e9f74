import Text from '../display/Text';
import Column from './Column';
import Row from './Row';

const Section = ({ title, action, children, ...props }) => (
  <Column {...props}>
    <Row wrap justify="space-between">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);

export default Section;
