import Chips from '../controls/Chips';
import Text from '../display/Text';
import Column from '../layout/Column';
import FieldNote from './FieldNote';

/** A few options, all in view. For many, use SelectInput. */
const ChoiceInput = ({ error, hint, ...chips }) => (
  <Column gap={2}>
    <Text variant="secondary">{chips.label}</Text>
    <Chips {...chips} />
    <FieldNote error={error} hint={hint} />
  </Column>
);

export default ChoiceInput;
