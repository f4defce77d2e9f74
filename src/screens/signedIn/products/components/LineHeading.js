import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { Column, Row, Text } from '../../../../components';

const LineHeading = ({ line, note, children }) => (
  <Row>
    <Column grow gap={0.5}>
      <Text bold>{productLabel(line)}</Text>
      <Text variant="secondary">{[packLabel(line), note].filter(Boolean).join(' · ')}</Text>
    </Column>
    {children}
  </Row>
);

export default LineHeading;
