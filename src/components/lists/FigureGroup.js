import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** FigureRows under a small heading. */
const FigureGroup = ({ title, action, children }) => (
  <Column gap={0}>
    <Row wrap justify="space-between">
      <Text bold role="heading" aria-level={3}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);

export default FigureGroup;
