import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 60;

/** Gives `[q, searchBarProps]`: what to ask the server for, and the props for a SearchBar. */
export const useSearch = (initial = '') => {
  const [value, onChange] = useState(initial);
  const [q] = useDebounce(value.trim(), TYPING_PAUSE_MS);
  return [(value && q) || undefined, { value, onChange }];
};
