import { useTranslation } from 'react-i18next';
import { useProductCategoriesQuery } from '../../../../api/products';
import { useShopFrontQuery } from '../../../../api/shop';
import { Chips } from '../../../../components';
import { categoryLooks } from '../productLooks';
import { BUY_AGAIN } from '../useShelf';

const ShelfChips = ({ branchId, value, onChange }) => {
  const { t } = useTranslation();
  const { currentData: categories = [] } = useProductCategoriesQuery(branchId);
  const hasBought = useShopFrontQuery(branchId).currentData?.boughtBefore.length > 0;
  const options = [
    { value: undefined, label: t('products.allCategories'), icon: 'apps' },
    ...(hasBought ? [{ value: BUY_AGAIN, label: t('shop.front.buyAgain'), icon: 'history' }] : []),
    ...categories.map(name => ({ value: name, label: name, icon: categoryLooks(name).icon })),
  ];

  return (
    (options.length > 1 || Boolean(value)) && (
      <Chips
        scroll
        label={t('products.field.category')}
        options={options}
        value={value}
        onChange={onChange}
      />
    )
  );
};

export default ShelfChips;
