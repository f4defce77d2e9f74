import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/api';
import { useFreshOnFocus } from '../../../hooks/useFreshOnFocus';

const REFRESH_MS = 30000;

/** A sale sends no event, which keeps the tills quick. So stock that is in view is read again as time passes. */
export const useFreshStock = () => {
  const dispatch = useDispatch();
  const refetch = useCallback(() => dispatch(api.util.invalidateTags(['stock'])), [dispatch]);

  useFreshOnFocus({ refetch }, REFRESH_MS);
};
