import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** For data that no event refreshes: fetches a query again as its screen comes back, and `everyMs` while it stays. */
export const useFreshOnFocus = (query, everyMs) => {
  const { refetch } = query;
  const isReturn = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isReturn.current) {
        refetch();
      }
      isReturn.current = true;
      const timer = everyMs && setInterval(() => refetch(), everyMs);
      return () => clearInterval(timer);
    }, [refetch, everyMs]),
  );
  return query;
};
