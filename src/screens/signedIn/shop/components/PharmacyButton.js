import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useShopPharmacy } from '../useShopPharmacy';
import PharmacyPicker from './PharmacyPicker';

/** Names the pharmacy at hand in a title bar, and offers the others. */
const PharmacyButton = () => {
  const { t } = useTranslation();
  const { pharmacy, choose } = useShopPharmacy();
  const [isChanging, setChanging] = useState(false);
  if (!pharmacy) {
    return null;
  }
  const name = t('shop.pharmacy.name', { replace: pharmacy });

  return (
    <>
      <Button
        kind="link"
        icon="map-marker"
        label={name}
        accessibleName={t('shop.pharmacy.changeName', { name })}
        onPress={() => setChanging(true)}
      />
      {isChanging && <PharmacyPicker onPick={choose} onClose={() => setChanging(false)} />}
    </>
  );
};

export default PharmacyButton;
