import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { space, TOUCH_TARGET } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';
import FieldNote from './FieldNote';

/** A switch whose whole row can be tapped. If `onChange` saves and fails, the failure is shown. */
const Toggle = ({ icon, label, hint, error, value, onChange, disabled }) => {
  const [flip, isBusy] = useAction(() => onChange(!value));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={flip}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone="muted" />}
      <Column grow gap={0.5}>
        <Text bold>{label}</Text>
        <FieldNote error={error} hint={hint} />
      </Column>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={52}
        tone={value ? 'brand' : 'muted'}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(3), minHeight: TOUCH_TARGET },
});

export default Toggle;
