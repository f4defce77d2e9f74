import { pricesToReview } from '@ambervial/domain/prices/priceOffer';
import { useTranslation } from 'react-i18next';
import { productIdsIn, useProductsByIdQuery } from '../../../../api/products';
import { Card, Divider, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PriceRow from './PriceRow';

/** Asks for new prices where `costs`, each `{productId, oldCost, newCost}` and booked at `since`, call for them. */
const PriceOffers = ({ costs, since }) => {
  const { t } = useTranslation();
  const { can, tenant } = useWorkspace();
  const { currentData: products = [] } = useProductsByIdQuery(productIdsIn(costs), {
    skip: costs.length === 0 || !can('write', 'inventory'),
  });
  const { currency, pricesIncludeTax } = tenant;
  const prices = pricesToReview(
    products.map(product => ({ ...product, pricesIncludeTax })),
    costs,
    { since, currency },
  );

  return (
    prices.length > 0 && (
      <>
        <Divider />
        <Section gap={1} title={t('prices.toReview')}>
          <Card divided nested>
            {prices.map(price => (
              <PriceRow key={price.productId} {...price} />
            ))}
          </Card>
        </Section>
      </>
    )
  );
};

export default PriceOffers;
