import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/api';
import { useNow } from '../../../hooks/useNow';

/** A sale sends no event, which keeps the tills quick. So stock that is in view is read again as time passes. */
export const useFreshStock = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const now = useNow();
  const readAt = useRef(now);

  useEffect(() => {
    if (isFocused && now !== readAt.current) {
      readAt.current = now;
      dispatch(api.util.invalidateTags(['stock']));
    }
  }, [dispatch, isFocused, now]);
};
