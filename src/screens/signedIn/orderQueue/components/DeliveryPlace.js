import { useTranslation } from 'react-i18next';
import { PlaceMap, Section, Text } from '../../../../components';

const DeliveryPlace = ({ order: { deliveryLat, deliveryLng, deliveryNote, branch } }) => {
  const { t } = useTranslation();
  const point = { lat: deliveryLat, lng: deliveryLng };
  // An admin may have cleared the branch's position since the order was sent.
  const { lat, lng } = branch.lat === null ? point : branch;

  return (
    <Section title={t('orderQueue.deliverTo')}>
      {deliveryNote && <Text selectable>{deliveryNote}</Text>}
      <PlaceMap point={point} area={{ lat, lng, radiusM: branch.deliveryRadiusM }} />
    </Section>
  );
};

export default DeliveryPlace;
