import { distanceM } from '@ambervial/domain/geofence';
import { useTranslation } from 'react-i18next';
import { Banner, PlaceMap, Text, TextInput } from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';

const DeliveryPoint = ({
  pharmacy: { lat, lng, deliveryRadiusM: radiusM },
  cart,
  addressError,
}) => {
  const { t } = useTranslation();
  const { MapView } = useDevice();

  return (
    <>
      <TextInput
        label={t('shop.checkout.note')}
        hint={t('shop.checkout.noteHint')}
        error={addressError}
        autoComplete="street-address"
        maxLength={500}
        value={cart.note}
        onChange={note => cart.change({ note })}
      />
      {MapView && <Text variant="secondary">{t('shop.checkout.mapHint')}</Text>}
      <PlaceMap
        point={cart.point}
        area={{ lat, lng, radiusM }}
        onPick={point => cart.change({ point })}
      />
      {distanceM({ lat, lng }, cart.point) > radiusM && (
        <Banner tone="caution" message={t('orders.refusal.tooFar', { km: radiusM / 1000 })} />
      )}
    </>
  );
};

export default DeliveryPoint;
