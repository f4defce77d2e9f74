import { dateIn } from '@ambervial/domain/time';
import { useMemo } from 'react';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** Today's date in the open workspace's zone. It turns over at midnight. */
export const useToday = () => {
  const now = useNow();
  const { timeZone } = useFormat();
  return useMemo(() => dateIn(now, timeZone), [now, timeZone]);
};
