import { useEffect, useEffectEvent } from 'react';
import { useDevice } from './useDevice';
import { useIdleLock } from './useIdleLock';
import { useIsVisible } from './useIsVisible';

/** While the screen is in view, gives `onScan` each code that is scanned when no text field has the focus. */
export const useStrayScans = onScan => {
  const { keyboardScanner } = useDevice();
  const { noteActivity } = useIdleLock();
  const isVisible = useIsVisible();

  const take = useEffectEvent(code => {
    noteActivity();
    onScan(code);
  });
  useEffect(
    () => (isVisible ? keyboardScanner.subscribe(code => take(code)) : undefined),
    [isVisible, keyboardScanner],
  );
};
