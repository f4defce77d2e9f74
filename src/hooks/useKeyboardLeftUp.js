import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The height of a keyboard that was up before mounting, which a KeyboardAvoidingView misses until it moves. */
export const useKeyboardLeftUp = () => {
  const [height, setHeight] = useState(Keyboard.isVisible() ? Keyboard.metrics().height : 0);

  useEffect(() => {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
      Keyboard.addListener(event, () => setHeight(0)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};
