import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../styles/theme';
import Column from './Column';
import Divider from './Divider';

const withDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/**
 * A white Column. `divided` makes it a short list of rows, from edge to edge.
 * One that is `nested` in another card lines its text up with that card's.
 */
const Card = ({ divided, nested, style, children, ...props }) => (
  <Column
    padding={divided ? 0 : 4}
    gap={divided ? 0 : 3}
    style={[styles.card, nested && styles.nested, style]}
    {...props}
  >
    {divided ? withDividers(children) : children}
  </Column>
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  nested: { marginHorizontal: -space(4), borderRadius: 0 },
});

export default Card;
