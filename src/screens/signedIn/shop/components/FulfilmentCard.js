import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  Column,
  LocationProblem,
  Section,
  Text,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useDevice } from '../../../../hooks/useDevice';
import DeliveryPoint from './DeliveryPoint';
import PharmacyRow from './PharmacyRow';

const ICONS = { pickup: 'storefront', delivery: 'truck' };

/** Pickup or delivery. Choosing delivery is the only thing in the shop that asks for the device's position. */
const FulfilmentCard = ({ pharmacy, cart, addressError }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [problem, setProblem] = useState();
  const wantsDelivery = cart.fulfilment === 'delivery';
  const hasChoice = pharmacy.deliveryEnabled || wantsDelivery;

  const [locate, isLocating] = useAction(async () => {
    const fix = await location.locate();
    setProblem(fix.problem);
    if (fix.position) {
      cart.change({ point: fix.position });
    }
  });
  const choose = fulfilment => {
    cart.change({ fulfilment });
    if (fulfilment === 'delivery' && !cart.point) {
      locate();
    }
  };

  return (
    <Section title={t(hasChoice ? 'shop.checkout.fulfilment' : 'orders.fulfilment.pickup')}>
      <Card divided>
        <PharmacyRow pharmacy={pharmacy} />
        {hasChoice && (
          <Column padding={4} gap={5}>
            <Chips
              fill
              label={t('shop.checkout.fulfilment')}
              options={Object.entries(ICONS).map(([value, icon]) => ({
                value,
                icon,
                label: t(`orders.fulfilment.${value}`),
              }))}
              value={cart.fulfilment}
              onChange={choose}
            />
            {wantsDelivery && pharmacy.deliveryEnabled && (
              <>
                {cart.point && <DeliveryPoint {...{ pharmacy, cart, addressError }} />}
                {problem ? (
                  <>
                    <LocationProblem problem={problem} onRetry={locate} />
                    <Text tone="muted">{t('shop.checkout.whyLocation')}</Text>
                  </>
                ) : (
                  <Button
                    kind="link"
                    icon="crosshairs-gps"
                    label={t(isLocating ? 'shop.checkout.locating' : 'shop.checkout.locate')}
                    busy={isLocating}
                    onPress={locate}
                  />
                )}
              </>
            )}
          </Column>
        )}
      </Card>
    </Section>
  );
};

export default FulfilmentCard;
