import { useState } from 'react';
import Button from '../controls/Button';
import ConfirmDialog from './ConfirmDialog';

/** A button for what cannot be undone: it asks `title` and `message` first. */
const ConfirmButton = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  kind = 'danger',
  ...button
}) => {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button kind={kind} {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          {...{ title, message, cancelLabel, onConfirm }}
          kind={kind === 'danger' ? 'danger' : 'primary'}
          confirmLabel={confirmLabel ?? button.label}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default ConfirmButton;
