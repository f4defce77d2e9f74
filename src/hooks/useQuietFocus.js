import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Props for a field that a scanner or keyboard can type into at once. The on-screen keyboard waits for a tap. */
export const useQuietFocus = () => {
  const [isTapped, setTapped] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setTapped(false));
    return () => subscription.remove();
  }, []);

  return { autoFocus: true, showSoftInputOnFocus: isTapped, onPressIn: () => setTapped(true) };
};
