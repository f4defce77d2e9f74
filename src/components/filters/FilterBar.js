import { ScrollView } from 'react-native';
import Row from '../layout/Row';

/** Filters on one line, which scrolls if they do not fit. `action` stays in view at its end. */
const FilterBar = ({ action, children }) => (
  <Row gap={2}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap={2}>{children}</Row>
    </ScrollView>
    {action}
  </Row>
);

export default FilterBar;
