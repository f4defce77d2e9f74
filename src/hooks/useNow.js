import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** The time in milliseconds, renewed as it passes. */
export const useNow = (everyMs = 30000) => {
  const [now, setNow] = useState(Date.now);

  useOnForeground(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
