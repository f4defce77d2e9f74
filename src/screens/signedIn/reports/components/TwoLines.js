import { Text } from '../../../../components';

/** A table cell with a detail under its name. */
const TwoLines = ({ title, detail, tone }) => (
  <>
    <Text bold tone={tone}>
      {title}
    </Text>
    <Text variant="secondary">{detail}</Text>
  </>
);

export default TwoLines;
