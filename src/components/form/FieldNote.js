import Text from '../display/Text';

/** The line under an input: its error, or else its hint. */
const FieldNote = ({ error, hint }) =>
  error || hint ? (
    <Text variant="secondary" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </Text>
  ) : null;

export default FieldNote;
