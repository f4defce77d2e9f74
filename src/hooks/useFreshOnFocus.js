import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Fetches a query again each time its screen comes back into view, for data that no event refreshes. */
export const useFreshOnFocus = query => {
  const navigation = useNavigation();
  const { refetch } = query;

  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
  return query;
};
