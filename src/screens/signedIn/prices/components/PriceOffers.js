import { LIMITS } from '@ambervial/domain/limits';
import { pricesToReview } from '@ambervial/domain/prices/priceOffer';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useProductsInfiniteQuery } from '../../../../api/products';
import { Card, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PriceRow from './PriceRow';

/** Asks for new prices where `costs`, each `{productId, oldCost, newCost}` and booked at `since`, call for them. */
const PriceOffers = ({ costs, since }) => {
  const { t } = useTranslation();
  const { can, tenant } = useWorkspace();
  const { currentData } = useProductsInfiniteQuery(
    { ids: [...new Set(costs.map(cost => cost.productId))].join(), limit: LIMITS.pageSize },
    { skip: costs.length === 0 || !can('write', 'inventory') },
  );
  const prices = pricesToReview(itemsOf(currentData), costs, { since, currency: tenant.currency });

  return (
    prices.length > 0 && (
      <Section title={t('prices.toReview')}>
        <Card divided>
          {prices.map(price => (
            <PriceRow key={price.productId} {...price} />
          ))}
        </Card>
      </Section>
    )
  );
};

export default PriceOffers;
