import { useEffect, useRef, useState } from 'react';
import { toastError } from '../utils/toast';
import { toastOutcome } from '../utils/toastOutcome';

const leftByName = new Map();

const leave = (write, name) => {
  if (write) {
    leftByName.set(name, write);
    toastOutcome(write, name);
  }
};

/**
 * Follows the unconfirmed write of a form or dialog, whose `{name, close}` are in the ref `frame`.
 * `news` is what it should say of that write. Once it has closed, toasts say it instead.
 */
export const useWriteWatch = frame => {
  const [news, setNews] = useState();
  const awaited = useRef();
  const isOpen = useRef(true);

  useEffect(() => {
    const leaveAwaited = () => leave(awaited.current, frame.current.name);
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      leaveAwaited();
    };
  }, [frame]);

  const closeAsSaved = write => {
    frame.current.close?.();
    toastOutcome(write, frame.current.name);
  };

  const follow = async (write, onSaved) => {
    awaited.current = write;
    setNews({ outcome: 'pending', message: write.message });
    const answer = await write.known;
    awaited.current = answer.createdId ? write : undefined;
    setNews(answer);
    if (answer.outcome === 'saved' && isOpen.current) {
      onSaved?.(write, answer);
    }
  };

  // Whoever opens a form again while its last entry is unconfirmed may well be typing that entry again.
  const followEarlier = () => {
    const earlier = leftByName.get(frame.current.name);
    if (earlier?.isCreate && earlier.isAwaited() && !awaited.current) {
      follow(earlier);
    }
  };

  /** Takes a failed write's error, and gives false if it is a refusal that is left for the caller to show. */
  const handles = (error, onSaved = closeAsSaved) => {
    const { unconfirmed } = error;
    if (!isOpen.current) {
      toastError(error);
      leave(unconfirmed, frame.current.name);
      return true;
    }
    if (unconfirmed) {
      follow(unconfirmed, onSaved);
    }
    return Boolean(unconfirmed);
  };

  /**
   * Nothing is sent while a write is unconfirmed, nor by the tap that finds it saved. A create that was saved
   * holds the next back until `clearNews`, so that someone who keeps tapping Save does not make a second.
   */
  const maySend = async () => {
    followEarlier();
    const answer = await awaited.current?.askNow();
    return !['pending', 'saved'].includes(answer?.outcome);
  };

  const clearNews = () => {
    awaited.current = undefined;
    setNews(undefined);
  };

  return { news, clearNews, followEarlier, handles, maySend, closeAsSaved };
};
