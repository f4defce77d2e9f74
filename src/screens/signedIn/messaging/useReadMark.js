import { useEffect, useState } from 'react';
import { useMarkThreadReadMutation } from '../../../api/threads';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useOnline } from '../../../hooks/useOnline';

/** Marks a thread as read up to the message `numberInView`, while someone can see it. Gives the last number seen. */
export const useReadMark = (threadId, numberInView) => {
  const isVisible = useIsVisible();
  const isOnline = useOnline();
  const [markRead] = useMarkThreadReadMutation();
  const [readNumber, setReadNumber] = useState(0);

  if (isVisible && numberInView > readNumber) {
    setReadNumber(numberInView);
  }
  useEffect(() => {
    if (isVisible && isOnline && readNumber > 0) {
      markRead({ threadId, number: readNumber });
    }
  }, [isVisible, isOnline, markRead, threadId, readNumber]);

  return readNumber;
};
