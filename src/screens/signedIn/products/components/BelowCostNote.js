import { fieldBelowCost, priceFor } from '@ambervial/domain/prices/belowCost';
import { productSchema } from '@ambervial/domain/schemas/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProductCostQuery } from '../../../../api/prices';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePriceWording } from '../../../../hooks/usePriceWording';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const pricing = productSchema.pick({
  price: true,
  taxRate: true,
  packSize: true,
  sellLoose: true,
  loosePrice: true,
});

/** Says so while the price in a form's `field` is below its cost. Such a price may still be saved. */
const BelowCostNote = ({ product, field }) => {
  const { t } = useTranslation();
  const wording = usePriceWording();
  const { pricesIncludeTax } = useWorkspace().tenant;
  const format = useFormat();
  const { costPrice } = useProductCostQuery(product.id).currentData ?? {};
  const { data } = pricing.safeParse({ ...product, ...useWatch() });
  const typed = data && { ...data, pricesIncludeTax };

  return (
    typed &&
    fieldBelowCost(typed, costPrice) === field && (
      <Banner
        tone="caution"
        message={t(`prices.typedBelowCost.${field}`, {
          ...wording,
          cost: format.unitCost(
            priceFor(costPrice, typed).div(field === 'price' ? 1 : typed.packSize),
          ),
        })}
      />
    )
  );
};

export default BelowCostNote;
