import { ScrollView } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import Row from '../layout/Row';

/**
 * Filters on one line, which scrolls if they do not fit. `action` stays in view at its end,
 * or at phone width moves below, where it hides no filter.
 */
const FilterBar = ({ action, children }) => (
  <Row wrap={useLayout().isPhone} gap={2} justify="flex-end">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap={2}>{children}</Row>
    </ScrollView>
    {action && <Row gap={2}>{action}</Row>}
  </Row>
);

export default FilterBar;
