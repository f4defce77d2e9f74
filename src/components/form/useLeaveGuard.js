import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import DiscardDialog from '../modals/DiscardDialog';
import { useFormFrame } from './useFormFrame';

/** Keeps a form's screen open until its `question`, a dialog, is answered. `hasMore` is for work held outside the form. */
export const useLeaveGuard = (form, { title, hasMore = false }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState();
  const isSaved = useRef(false);
  const frame = useFormFrame(form, {
    title,
    close: () => {
      isSaved.current = true;
      navigation.goBack();
    },
  });

  // Leaving from within `onSubmit` means that the form was saved.
  usePreventRemove(frame.asksFirst || hasMore, ({ data }) =>
    isSaved.current || form.isSending()
      ? navigation.dispatch(data.action)
      : setLeaving(data.action),
  );

  const question = leaving && (
    <DiscardDialog
      outcome={frame.outcome}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
  return { ...frame, question };
};
