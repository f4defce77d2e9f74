import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, space } from '../../styles/theme';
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

const Toasts = () => (
  <Toast
    config={{ success: renderToast }}
    position="bottom"
    bottomOffset={ABOVE_BARS + useSafeAreaInsets().bottom}
  />
);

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
