import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { space, TOUCH_TARGET } from '../../../../styles/theme';
import { useShopPharmacy } from '../useShopPharmacy';
import PharmacyPicker from './PharmacyPicker';

/** Names the pharmacy at hand in a title bar, and offers the others. */
const PharmacyButton = () => {
  const { t } = useTranslation();
  const { isWide, scaled } = useLayout();
  const { pharmacy, choose } = useShopPharmacy();
  const [isChanging, setChanging] = useState(false);
  if (!pharmacy) {
    return null;
  }
  const name = t('shop.pharmacy.name', { replace: pharmacy });

  return (
    <>
      <Touchable
        label={t('shop.pharmacy.changeName', { name })}
        onPress={() => setChanging(true)}
        style={[styles.button, { maxWidth: scaled(isWide ? 300 : 232) }]}
      >
        <Icon name="map-marker" size={22} tone="brand" />
        <Column gap={0} style={styles.words}>
          <Text bold tone="brand" numberOfLines={1}>
            {pharmacy.tenantName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {pharmacy.name}
          </Text>
        </Column>
      </Touchable>
      {isChanging && (
        <PharmacyPicker
          currentId={pharmacy.id}
          onPick={choose}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space(1),
    minHeight: TOUCH_TARGET,
  },
  words: { flexShrink: 1 },
});

export default PharmacyButton;
