import { Column, Row, Text } from '../../../../components';

const ReceiptRow = ({ label, value, notes = [], strong }) => (
  <Row accessible align={strong ? 'center' : 'flex-start'}>
    <Column grow gap={0}>
      <Text variant={strong ? 'heading' : 'body'}>{label}</Text>
      {notes.length > 0 && <Text variant="secondary">{notes.join('\n')}</Text>}
    </Column>
    <Text variant={strong ? 'title' : 'body'}>{value}</Text>
  </Row>
);

export default ReceiptRow;
