import { useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const CLOSING_MS = 100;

let isModalTaken = false;
let closing = Promise.resolve();

/**
 * iOS refuses a Modal while another is open beside it or closing, and freezes if two nested ones close
 * together. So only the first dialog is a Modal, once the last has gone, and any other is laid over it.
 * Those others would also cover the system's share sheet and pickers, so they must not open one.
 */
const DialogWindow = ({ children, ...modal }) => {
  const [kind, setKind] = useState();

  useLayoutEffect(() => {
    if (isModalTaken) {
      Keyboard.dismiss();
      setKind('overlay');
      return undefined;
    }
    isModalTaken = true;
    closing.then(() => setKind('modal'));
    return () => {
      isModalTaken = false;
      closing = new Promise(resolve => setTimeout(resolve, CLOSING_MS));
    };
  }, []);

  const content = (
    <View collapsable={false} onAccessibilityEscape={modal.onRequestClose} style={styles.fill}>
      {children}
    </View>
  );
  return kind === 'overlay' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    kind && <Modal {...modal}>{content}</Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default DialogWindow;
