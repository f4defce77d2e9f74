import PriceOffers from '../../prices/components/PriceOffers';

/** The new prices that a delivery's costs call for, if any. */
const DeliveryPrices = ({ delivery }) => (
  <PriceOffers
    since={(delivery.corrections.at(-1) ?? delivery).at}
    costs={delivery.lines.map(({ productId, formerCost, unitCost }) => ({
      productId,
      oldCost: formerCost,
      newCost: unitCost,
    }))}
  />
);

export default DeliveryPrices;
