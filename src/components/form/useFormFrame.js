import { useEffect, useEffectEvent } from 'react';

/** What a form's dialog or screen knows of it. It tells the form its name, and how to close once it is saved. */
export const useFormFrame = (form, { title, close }) => {
  const { outcome, createdId } = form.writes.news ?? {};

  useEffect(() => {
    form.frame.current = { name: title, close };
  });
  const followEarlier = useEffectEvent(form.writes.followEarlier);
  useEffect(() => followEarlier(), []);

  return {
    outcome,
    asksFirst: Object.keys(form.formState.dirtyFields).length > 0 || outcome === 'pending',
    isCreated: Boolean(createdId),
  };
};
