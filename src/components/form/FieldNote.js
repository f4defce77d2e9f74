import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from '../display/Text';

/** The line under an input: its error, or else its hint. */
const FieldNote = ({ error, hint }) => {
  useAnnouncement(error);

  return error || hint ? (
    <Text variant="secondary" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </Text>
  ) : null;
};

export default FieldNote;
