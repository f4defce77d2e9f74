import { useState } from 'react';
import Button from '../controls/Button';
import ConfirmDialog from './ConfirmDialog';

/**
 * A button for what cannot be undone: it asks `title` and `message` first. The question and `onConfirm` stay as they
 * were at the tap, so that the answer is about what was seen, whatever changes behind the dialog.
 */
const ConfirmButton = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  kind = 'danger',
  ...button
}) => {
  const [question, setQuestion] = useState();

  return (
    <>
      <Button kind={kind} {...button} onPress={() => setQuestion({ title, message, onConfirm })} />
      {question && (
        <ConfirmDialog
          {...question}
          cancelLabel={cancelLabel}
          kind={kind === 'danger' ? 'danger' : 'primary'}
          confirmLabel={confirmLabel ?? button.label}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
};

export default ConfirmButton;
