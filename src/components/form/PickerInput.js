import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import InputFrame from './InputFrame';

/** An input that shows its value as words and opens a picker. */
const PickerInput = ({ label, shown, placeholder, icon, onOpen, onClear, ...frame }) => {
  const { t } = useTranslation();
  const words = shown || placeholder || t('common.choose');

  return (
    <InputFrame label={label} {...frame}>
      <Touchable label={`${label}: ${words}`} onPress={onOpen} style={styles.button}>
        <Text grow tone={shown ? 'plain' : 'muted'}>
          {words}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
      {onClear && Boolean(shown) && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear', { label })}
          onPress={onClear}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingVertical: space(2),
    paddingRight: space(2),
  },
});

export default PickerInput;
