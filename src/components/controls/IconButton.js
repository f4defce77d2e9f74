import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, radii, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. `raised` puts it on a white tile, as beside a search bar. */
const IconButton = ({ icon, tone, raised, onPress, style, ...props }) => {
  const [press, isBusy] = useAction(() => onPress());

  return (
    <Touchable onPress={press} style={[styles.button, raised && styles.raised, style]} {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  raised: { backgroundColor: colors.card },
});

export default IconButton;
