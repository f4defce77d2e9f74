import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, space } from '../../styles/theme';
import { addToastWindow, handOnToast } from '../../utils/toast';
import Button from '../controls/Button';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Row from '../layout/Row';

// A form's buttons, or the cart's bar, stand on the tab bar.
const ABOVE_BARS = 160;

const renderToast = ({ isVisible, text1, hide, props: { action, isError } }) =>
  isVisible && (
    <Row wrap={action?.length > 1} role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} tone="inverse" />
      <Text tone="inverse">{text1}</Text>
      {[action || []].flat().map(({ onPress, ...button }) => (
        <Button
          key={button.label}
          {...button}
          onPress={() => {
            hide();
            return onPress();
          }}
        />
      ))}
    </Row>
  );

/** The app has one, and so has each dialog. A toast shows in the top one, and outlives a dialog that closes. */
const Toasts = () => {
  const own = useRef();
  const showing = useRef();
  useLayoutEffect(() => addToastWindow(own), []);
  useEffect(() => () => handOnToast(showing.current), []);

  return (
    <Toast
      ref={own}
      config={{ success: renderToast }}
      position="bottom"
      bottomOffset={ABOVE_BARS + useSafeAreaInsets().bottom}
      onShow={shown => (showing.current = shown)}
      onHide={() => (showing.current = undefined)}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: 56,
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});

export default Toasts;
