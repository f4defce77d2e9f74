import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../../components';
import { colors, radii, space } from '../../../../styles/theme';

/** Its face is lower than what can be tapped, so that it fits under a line's amount. */
const SellLooseButton = ({ onPress }) => {
  const { t } = useTranslation();

  return (
    <Touchable style={styles.target} onPress={onPress}>
      <View style={styles.face}>
        <Text bold tone="brand">
          {t('pos.loose.sell')}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { marginLeft: 'auto', marginBottom: -space(1), paddingVertical: space(1) },
  face: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space(4),
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.brand,
  },
});

export default SellLooseButton;
